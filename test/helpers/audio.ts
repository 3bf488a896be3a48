import {SECOND_MS} from '../../src/domain/time';
import {
  SAMPLE_RATE_HZ,
  synthesizePcm,
  type AudioSignal,
} from '../fakes/audioSignals';

export const AUDIO_FORMAT = {
  sampleRateHz: SAMPLE_RATE_HZ,
  referenceRms: 2500 / 32_768,
  inputLatencyMs: 0,
};

export function recordSound(
  signal: AudioSignal,
  levelDb: number,
  durationMs = SECOND_MS,
) {
  const sampleCount = Math.floor((SAMPLE_RATE_HZ * durationMs) / SECOND_MS);
  return synthesizePcm(signal, levelDb, sampleCount);
}

export function splitIntoChunks(samples: Int16Array, chunkSize: number) {
  return Array.from(
    {length: Math.ceil(samples.length / chunkSize)},
    (_, index) => samples.subarray(index * chunkSize, (index + 1) * chunkSize),
  );
}
