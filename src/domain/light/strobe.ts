import {clamp} from '../math/clamp';
import {parseDecimal} from '../text/parseDecimal';
import {SECOND_MS} from '../time';

export const MIN_STROBE_HZ = 1;
export const MAX_STROBE_HZ = 20;

/** Limits `frequencyHz` to the strobe's range, at a resolution of 0.1 Hz. */
export function clampFrequencyHz(frequencyHz: number): number {
  return Math.round(clamp(frequencyHz, MIN_STROBE_HZ, MAX_STROBE_HZ) * 10) / 10;
}

/** Parses a typed rate with an optional "Hz" suffix, without clamping it. */
export function parseFrequencyHz(text: string): number | null {
  return parseDecimal(text.trim().replace(/hz$/i, ''));
}

/** Returns one period in ms: half on, half off. */
export function createStrobePattern(frequencyHz: number): number[] {
  const halfPeriodMs = SECOND_MS / clampFrequencyHz(frequencyHz) / 2;
  return [halfPeriodMs, halfPeriodMs];
}
