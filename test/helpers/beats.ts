import {act} from '@testing-library/react-native';
import type {FakeMic} from '../fakes/fakeMic';
import {splitIntoChunks} from './audio';
import {synthesizeDrums} from './beatSignals';

const CHUNK_MS = 100;

/** Delivers `samples` in step with the clock, each chunk as it ends. */
export async function streamPcm(mic: FakeMic, samples: Int16Array) {
  const chunkSize = (mic.sampleRateHz * CHUNK_MS) / 1000;
  for (const chunk of splitIntoChunks(samples, chunkSize)) {
    await act(async () => {
      jest.advanceTimersByTime(CHUNK_MS);
      mic.emitSamples(chunk);
    });
  }
}

/** Starts on a beat. The tracker locks after a little over 3 s. */
export function playDrumLoop(
  mic: FakeMic,
  {tempoBpm = 120, durationSec = 5} = {},
) {
  return streamPcm(mic, synthesizeDrums(tempoBpm, durationSec));
}
