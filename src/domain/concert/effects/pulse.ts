import {getPulseEnvelope, getPulseStartMs, type Beats} from './beats';
import {easeOut, interpolateRange, type Range} from './easing';

interface PulseFrame {
  textScale: number;
  glowOpacity: number;
  /** The opacity of a white copy of the text, over the letters. */
  highlightOpacity: number;
  bloomOpacity: number;
  bloomScale: number;
}

const PEAK_SCALE_RANGE: Range = [1.03, 1.2];
const BRIGHTNESS_RANGE: Range = [0.25, 1];
const GLOW_OPACITY_RANGE: Range = [0.55, 1];
const MAX_HIGHLIGHT_OPACITY = 0.42;
const BLOOM_OPACITY_RANGE: Range = [0.22, 1];
const BLOOM_SCALE_RANGE: Range = [0.7, 1.3];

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
