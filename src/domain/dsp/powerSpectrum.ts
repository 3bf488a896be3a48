import {createRealFft} from './fft';

/** The bins of one sine sum to this multiple of its peak bin. */
export const HANN_NOISE_BANDWIDTH_BINS = 1.5;

export function computeMean(values: ArrayLike<number>): number {
  const count = values.length;
  let sum = 0;
  for (let index = 0; index < count; index++) {
    sum += values[index];
  }
  return sum / count;
}

/**
 * Returns a function that removes a frame's mean, applies a Hann window and
 * gives the power of bins 0 to frameSize / 2. A sine centred on a bin has its
 * mean square there. Each call overwrites the previous result.
 */
export function createPowerSpectrum(frameSize: number) {
  const transformFrame = createRealFft(frameSize);
  const window = Float64Array.from(
    {length: frameSize},
    (_, index) =>
      ((1 - Math.cos((2 * Math.PI * index) / frameSize)) * Math.SQRT2) /
      frameSize,
  );
  const windowedFrame = new Float64Array(frameSize);
  const binCount = frameSize / 2 + 1;
  const powers = new Float64Array(binCount);

  return function computePowers(frame: ArrayLike<number>): Float64Array {
    const mean = computeMean(frame);
    for (let index = 0; index < frameSize; index++) {
      windowedFrame[index] = (frame[index] - mean) * window[index];
    }
    const {real, imaginary} = transformFrame(windowedFrame);
    for (let bin = 0; bin < binCount; bin++) {
      const binReal = real[bin];
      const binImaginary = imaginary[bin];
      powers[bin] = binReal * binReal + binImaginary * binImaginary;
    }
    return powers;
  };
}
