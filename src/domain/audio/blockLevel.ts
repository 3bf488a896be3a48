import type {MicPort} from '../../ports/MicPort';
import {SECOND_MS} from '../time';
import {PCM_FULL_SCALE} from './pcm';

export const BLOCK_DURATION_MS = 125;

/** Some converters saturate slightly below full scale. */
const CLIPPED_MAGNITUDE = 32_000;
const MIN_CLIPPED_FRACTION = 0.01;
/** About 6 ms. Self-noise keeps a live input from repeating a value for so long. */
const DROPOUT_SAMPLE_COUNT = 256;

export type AudioFormat = Pick<MicPort, 'sampleRateHz' | 'referenceRms'>;

export function computeBlockSize(sampleRateHz: number): number {
  return Math.floor((sampleRateHz * BLOCK_DURATION_MS) / SECOND_MS);
}

/**
 * Converts a mean square of 16-bit samples to dB relative to `referenceRms`.
 * Adding the calibration offset gives the sound pressure level.
 */
export function convertToRelativeDb(meanSquare: number, referenceRms: number) {
  return 10 * Math.log10(meanSquare / (referenceRms * PCM_FULL_SCALE) ** 2);
}

/** The mean square about the mean, which excludes a DC offset. */
export function computeVariance(block: ArrayLike<number>): number {
  const sampleCount = block.length;
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = block[index];
    sum += sample;
    squareSum += sample * sample;
  }
  return squareSum / sampleCount - (sum / sampleCount) ** 2;
}

/** `hasDropout` means that the input was muted for some or all of the block. */
export function inspectBlock(block: Int16Array) {
  const sampleCount = block.length;
  let clippedCount = 0;
  let runLength = 0;
  let previousSample = block[0];
  let hasDropout = false;
  for (let index = 0; index < sampleCount; index++) {
    const sample = block[index];
    runLength = sample === previousSample ? runLength + 1 : 1;
    previousSample = sample;
    if (sample >= CLIPPED_MAGNITUDE || sample <= -CLIPPED_MAGNITUDE) {
      clippedCount += 1;
    } else if (runLength >= DROPOUT_SAMPLE_COUNT) {
      hasDropout = true;
    }
  }
  return {
    hasDropout: hasDropout || runLength === sampleCount,
    isClipped: clippedCount >= MIN_CLIPPED_FRACTION * sampleCount,
  };
}
