import {getPulseStartMs, type Beats} from './beats';
import {easeOut, interpolateRange, type Range} from './easing';

export interface PulseFrame {
  textScale: number;
  glowOpacity: number;
  /** The opacity of a white copy of the text, over the letters. */
  highlightOpacity: number;
  bloomOpacity: number;
  bloomScale: number;
}

const ATTACK_MS = 70;
const DECAY_MS = 430;
const PEAK_SCALE_RANGE: Range = [1.03, 1.2];
const BRIGHTNESS_RANGE: Range = [0.25, 1];
const GLOW_OPACITY_RANGE: Range = [0.45, 1];
const MAX_HIGHLIGHT_OPACITY = 0.3;
const BLOOM_OPACITY_RANGE: Range = [0.2, 1];
const BLOOM_SCALE_RANGE: Range = [0.7, 1.3];

/** Rises to 1 in `ATTACK_MS`, then decays to 0. It is 0 before the start. */
export function getPulseEnvelope(elapsedMs: number): number {
  'worklet';
  return elapsedMs < ATTACK_MS
    ? Math.sin((Math.PI / 2) * Math.max(0, elapsedMs / ATTACK_MS))
    : Math.max(0, 1 - (elapsedMs - ATTACK_MS) / DECAY_MS) ** 2;
}

export function getPeakScale(intensity: number): number {
  'worklet';
  return interpolateRange(PEAK_SCALE_RANGE, intensity);
}

/** The preceding pulse keeps decaying under a new one, so the level never jumps. */
function getPulseLevel(timeMs: number, {latestMs, previousMs}: Beats): number {
  'worklet';
  const startMs = getPulseStartMs(timeMs, latestMs);
  const precedingStartMs = getPulseStartMs(
    Math.min(timeMs, latestMs),
    previousMs,
  );
  return Math.max(
    getPulseEnvelope(timeMs - startMs),
    getPulseEnvelope(timeMs - precedingStartMs),
  );
}

export function getPulseFrame(
  timeMs: number,
  intensity: number,
  beats: Beats,
): PulseFrame {
  'worklet';
  const level = getPulseLevel(timeMs, beats);
  const peakBrightness = interpolateRange(BRIGHTNESS_RANGE, intensity);
  const brightness = level * peakBrightness;
  return {
    textScale: interpolateRange([1, getPeakScale(intensity)], level),
    glowOpacity: interpolateRange(GLOW_OPACITY_RANGE, brightness),
    highlightOpacity: MAX_HIGHLIGHT_OPACITY * brightness ** 2,
    bloomOpacity: interpolateRange(BLOOM_OPACITY_RANGE, brightness),
    // Easing holds the bloom wide while it fades.
    bloomScale: interpolateRange(
      BLOOM_SCALE_RANGE,
      easeOut(level) * peakBrightness,
    ),
  };
}
