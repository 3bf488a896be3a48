export const FULL_TURN_DEG = 360;
const HALF_TURN_DEG = 180;

export function convertToDegrees(angleRad: number): number {
  return (angleRad * HALF_TURN_DEG) / Math.PI;
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / HALF_TURN_DEG;
}

/** Returns the equivalent angle in [0, 360). */
export function wrapDegrees(angleDeg: number): number {
  'worklet';
  return ((angleDeg % FULL_TURN_DEG) + FULL_TURN_DEG) % FULL_TURN_DEG;
}

/** Returns the equivalent angle in [-180, 180). */
export function wrapSignedDegrees(angleDeg: number): number {
  'worklet';
  return wrapDegrees(angleDeg + HALF_TURN_DEG) - HALF_TURN_DEG;
}
