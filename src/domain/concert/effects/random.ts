/**
 * Hashes three integers to a uniform value from 0 up to 1. Effects use it in place
 * of a random generator, so that a frame is a pure function of time.
 */
export function hashToFraction(
  seed: number,
  cycleIndex: number,
  channel: number,
): number {
  'worklet';
  let hash =
    Math.imul(seed + 1, 0x9e3779b1) ^
    Math.imul(cycleIndex + 1, 0x27d4eb2f) ^
    Math.imul(channel + 1, 0x165667b1);
  // The multipliers and shifts of MurmurHash3's finaliser.
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Values of `channel`, which give one seed and cycle independent fractions. */
export const CHANNELS = {x: 0, y: 1, size: 2, angle: 3, period: 4, phase: 5};
