import type {Banner} from '../banner';
import {getBeatLevel, type Beats} from './beats';
import {interpolateRange, type Range} from './easing';

/** Runs this far apart have the same phase, and so share an animated view. */
const WAVELENGTH_RUNS = 8;
const WAVE_PERIOD_MS = 1500;
const AMPLITUDE_RANGE_EM: Range = [0.06, 0.36];
/** The wave reaches its full amplitude only on a beat. */
const BEAT_GAIN_RANGE: Range = [0.65, 1];

/** Returns 0 for any other `effect`. */
export function getWaveAmplitudeEm(
  effect: Banner['effect'],
  intensity: number,
): number {
  return effect === 'wave'
    ? interpolateRange(AMPLITUDE_RANGE_EM, intensity)
    : 0;
}

/** Counts from the line's centre, so that wrapped lines rise and fall together. */
export function getWavePhaseIndex(runIndex: number, runCount: number): number {
  const offset = (runIndex - Math.floor(runCount / 2)) % WAVELENGTH_RUNS;
  return (offset + WAVELENGTH_RUNS) % WAVELENGTH_RUNS;
}

/** Returns the displacement, from -1 to 1, of a wave that travels to the right. */
export function getWaveOffset(
  timeMs: number,
  phaseIndex: number,
  beats: Beats,
): number {
  'worklet';
  const phase = phaseIndex / WAVELENGTH_RUNS - timeMs / WAVE_PERIOD_MS;
  const gain = interpolateRange(BEAT_GAIN_RANGE, getBeatLevel(timeMs, beats));
  return gain * Math.sin(2 * Math.PI * phase);
}
