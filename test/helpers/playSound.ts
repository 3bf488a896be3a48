import type {FakeMic} from '../fakes/fakeMic';
import {advanceTimers, runAction} from './actions';
import {recordSound} from './audio';

const PUBLISH_TIMEOUT_MS = 250;

/** Delivers a sound as one chunk, and waits for the screen to show it. */
export async function playSound(
  mic: FakeMic,
  ...sound: Parameters<typeof recordSound>
) {
  await runAction(() => mic.emitSamples(recordSound(...sound)));
  await advanceTimers(PUBLISH_TIMEOUT_MS);
}
