import {convertToDegrees, wrapDegrees} from '../math/angles';
import {clamp} from '../math/clamp';
import {
  computeCrossProduct,
  computeDotProduct,
  computeMagnitude,
  normalizeVector,
  type Vector3,
} from './vector';

/** The range of elevation in which the heading passes from top edge to rear camera. */
const CAMERA_BLEND_START_DEG = 60;
const CAMERA_BLEND_END_DEG = 80;
/** A weaker horizontal field is within the magnetometer's noise. */
const MIN_HORIZONTAL_FIELD_UT = 0.5;

/** The angles of Android's `SensorManager.getOrientation`; both are 0 face up. */
export interface Tilt {
  /** Positive with the top edge lowered. */
  pitchDeg: number;
  /** Positive with the right edge lowered. */
  rollDeg: number;
}

/** Takes the accelerometer's vector at rest, which points up. */
export function computeTilt([x, y, z]: Vector3): Tilt {
  return {
    pitchDeg: convertToDegrees(Math.atan2(-y, Math.hypot(x, z))),
    rollDeg: convertToDegrees(Math.atan2(-x, z)),
  };
}

/** The top edge of an upright phone points at the sky, so its camera takes over. */
function computeForwardAxis(gravity: Vector3): Vector3 {
  const elevationDeg = -computeTilt(gravity).pitchDeg;
  const cameraWeight = clamp(
    (elevationDeg - CAMERA_BLEND_START_DEG) /
      (CAMERA_BLEND_END_DEG - CAMERA_BLEND_START_DEG),
    0,
    1,
  );
  return [0, 1 - cameraWeight, -cameraWeight];
}

/**
 * Returns the tilt-compensated heading, clockwise from magnetic north in
 * [0, 360), or null if `fieldUT` is vertical. `gravity` must not be zero.
 */
export function computeHeadingDeg(
  gravity: Vector3,
  fieldUT: Vector3,
): number | null {
  const up = normalizeVector(gravity);
  const east = computeCrossProduct(fieldUT, up);
  if (computeMagnitude(east) < MIN_HORIZONTAL_FIELD_UT) {
    return null;
  }
  const north = computeCrossProduct(up, east);
  const forward = computeForwardAxis(gravity);
  const headingRad = Math.atan2(
    computeDotProduct(forward, east),
    computeDotProduct(forward, north),
  );
  return wrapDegrees(convertToDegrees(headingRad));
}
