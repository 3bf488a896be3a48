import {convertToRadians} from '../../src/domain/math/angles';
import type {Vector3} from '../../src/domain/sensors/vector';

/** Android's orientation angles. All are 0 face up with the top edge to the north. */
export interface Pose {
  /** Clockwise from magnetic north. */
  headingDeg: number;
  /** Positive with the top edge lowered. */
  pitchDeg: number;
  /** Positive with the right edge lowered. */
  rollDeg: number;
}

function rotatePair(first: number, second: number, angleDeg: number) {
  const cosine = Math.cos(convertToRadians(angleDeg));
  const sine = Math.sin(convertToRadians(angleDeg));
  return [first * cosine - second * sine, first * sine + second * cosine];
}

/** Converts a vector from east, north and up to the axes of a phone in `pose`. */
export function rotateToDevice(
  [east, north, up]: Vector3,
  pose: Pose,
): Vector3 {
  const [right, forward] = rotatePair(east, north, pose.headingDeg);
  const [y, normal] = rotatePair(forward, up, pose.pitchDeg);
  const [x, z] = rotatePair(right, normal, pose.rollDeg);
  return [x, y, z];
}
