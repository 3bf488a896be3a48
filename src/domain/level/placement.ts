import {convertToDegrees, convertToRadians} from '../math/angles';
import {computeTilt, type Tilt} from '../sensors/orientation';
import {normalizeVector, type Vector3} from '../sensors/vector';

const PLACEMENTS = [
  'faceUp',
  'faceDown',
  'bottomEdge',
  'leftEdge',
  'topEdge',
  'rightEdge',
] as const;

/** How the phone rests on the surface that it measures. */
export type Placement = (typeof PLACEMENTS)[number];
type EdgePlacement = Exclude<Placement, 'faceUp' | 'faceDown'>;

/** The clockwise rotation that makes the screen's content upright on each edge. */
export const EDGE_ROTATION_DEG: Record<EdgePlacement, number> = {
  bottomEdge: 0,
  leftEdge: 90,
  topEdge: 180,
  rightEdge: 270,
};

/** Moves each switch of placement from 45° to 50°, so it cannot alternate. */
const ALIGNMENT_HYSTERESIS = 0.12;

export function isEdgePlacement(
  placement: Placement,
): placement is EdgePlacement {
  return placement in EDGE_ROTATION_DEG;
}

/**
 * Converts a device vector to the axes of the surface: right, forward and up.
 * Face down keeps the screen's x and y, so the bubble still rises to the high side.
 */
function convertToSurfaceAxes(
  [x, y, z]: Vector3,
  placement: Placement,
): Vector3 {
  if (!isEdgePlacement(placement)) {
    return [x, y, placement === 'faceUp' ? z : -z];
  }
  const angleRad = convertToRadians(EDGE_ROTATION_DEG[placement]);
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return [x * cosine - y * sine, -z, x * sine + y * cosine];
}

export function detectPlacement(
  gravity: Vector3,
  previousPlacement: Placement | null,
): Placement {
  const up = normalizeVector(gravity);
  const alignments = PLACEMENTS.map(
    placement =>
      convertToSurfaceAxes(up, placement)[2] +
      (placement === previousPlacement ? ALIGNMENT_HYSTERESIS : 0),
  );
  return PLACEMENTS[alignments.indexOf(Math.max(...alignments))];
}

/** On an edge, roll is the tilt in the screen's plane and pitch the lean out of it. */
export function computeSurfaceTilt(
  gravity: Vector3,
  placement: Placement,
): Tilt {
  return computeTilt(convertToSurfaceAxes(gravity, placement));
}

/** Returns the angle to the horizontal: of the edge, or of the steepest direction. */
export function computeInclinationDeg(
  {pitchDeg, rollDeg}: Tilt,
  placement: Placement,
): number {
  if (isEdgePlacement(placement)) {
    return Math.abs(rollDeg);
  }
  return convertToDegrees(
    Math.acos(
      Math.cos(convertToRadians(pitchDeg)) *
        Math.cos(convertToRadians(rollDeg)),
    ),
  );
}
