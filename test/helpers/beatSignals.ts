import {createBeatTracker} from '../../src/domain/audio/beat/beatTracker';
import {
  createDrumLoop,
  SAMPLE_RATE_HZ,
  synthesizePcm,
  whiteNoise,
  type AudioSignal,
} from '../fakes/audioSignals';
import {splitIntoChunks} from './audio';

/** Synthesises `periodSec` of `signal` once and repeats it, which keeps tests fast. */
export function synthesizeLoop(
  signal: AudioSignal,
  periodSec: number,
  durationSec: number,
  levelDb = 85,
): Int16Array {
  const period = synthesizePcm(
    signal,
    levelDb,
    Math.round(periodSec * SAMPLE_RATE_HZ),
  );
  return new Int16Array(Math.round(durationSec * SAMPLE_RATE_HZ)).map(
    (_, index) => period[index % period.length],
  );
}

/** The first beat is at time 0. */
export function synthesizeDrums(
  tempoBpm: number,
  durationSec: number,
  levelDb?: number,
): Int16Array {
  return synthesizeLoop(
    createDrumLoop(tempoBpm),
    120 / tempoBpm,
    durationSec,
    levelDb,
  );
}

export function synthesizeNoise(levelDb: number, durationSec: number) {
  return synthesizePcm(whiteNoise, levelDb, durationSec * SAMPLE_RATE_HZ);
}

export function concatenatePcm(first: Int16Array, second: Int16Array) {
  const samples = new Int16Array(first.length + second.length);
  samples.set(first);
  samples.set(second, first.length);
  return samples;
}

/** Returns the predicted beats on the stream's clock, and the final tempo. */
export function trackBeats(
  samples: Int16Array,
  {
    chunkSize = 1024,
    inputLatencyMs = 0,
    sampleRateHz = SAMPLE_RATE_HZ,
    sensitivity = 0.5,
  } = {},
) {
  const beatTimesMs: number[] = [];
  let timeMs = 0;
  const tracker = createBeatTracker({
    sampleRateHz,
    inputLatencyMs,
    onBeat: delayMs => beatTimesMs.push(Math.round(timeMs + delayMs)),
  });
  tracker.setSensitivity(sensitivity);
  for (const chunk of splitIntoChunks(samples, chunkSize)) {
    timeMs += (1000 * chunk.length) / sampleRateHz;
    tracker.addSamples(chunk);
  }
  return {beatTimesMs, tempoBpm: tracker.getTempoBpm()};
}

/** Returns the largest distance of any time from a multiple of `periodMs`. */
export function computeMaxBeatErrorMs(timesMs: number[], periodMs: number) {
  if (timesMs.length === 0) {
    throw new RangeError('timesMs must not be empty');
  }
  return Math.max(
    ...timesMs.map(timeMs =>
      Math.abs(timeMs - periodMs * Math.round(timeMs / periodMs)),
    ),
  );
}
