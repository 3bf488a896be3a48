import {clamp} from '../../math/clamp';

export type Range = readonly [start: number, end: number];

export function interpolateRange(range: Range, fraction: number): number {
  'worklet';
  return range[0] + (range[1] - range[0]) * fraction;
}

/** Smoothstep. `progress` is clamped to 0–1. */
export function easeInOut(progress: number): number {
  'worklet';
  const fraction = clamp(progress, 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Cubic. `progress` is clamped to 0–1. */
export function easeOut(progress: number): number {
  'worklet';
  return 1 - (1 - clamp(progress, 0, 1)) ** 3;
}
