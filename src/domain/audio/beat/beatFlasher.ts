import type {MicPort} from '../../../ports/MicPort';
import {createBeatTracker} from './beatTracker';
import {createFlashLimiter} from './flashLimiter';

interface BeatFlasherOptions {
  mic: Pick<MicPort, 'sampleRateHz' | 'inputLatencyMs'>;
  /**
   * A monotonic clock. The limit applies in real time, because chunks arrive in
   * a burst after the JavaScript thread has been busy.
   */
  getTimeMs(): number;
  onFlash(delayMs: number): void;
}

/** A beat tracker whose beats pass through the flash limiter. */
export function createBeatFlasher({
  mic,
  getTimeMs,
  onFlash,
}: BeatFlasherOptions) {
  const acceptFlash = createFlashLimiter();
  return createBeatTracker({
    sampleRateHz: mic.sampleRateHz,
    inputLatencyMs: mic.inputLatencyMs,
    onBeat(delayMs) {
      if (acceptFlash(getTimeMs() + delayMs)) {
        onFlash(delayMs);
      }
    },
  });
}
