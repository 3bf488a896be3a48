import {createRealFft} from './fft';

/**
 * Returns a function that gives the normalised autocorrelation of `frameSize`
 * samples at lags 0 to `maxLag`: 2·Σ(a·b) / Σ(a² + b²) over the pairs of samples
 * that are one lag apart. It is 1 at the period of a periodic signal. Each call
 * overwrites the previous result.
 */
export function createAutocorrelation(frameSize: number, maxLag: number) {
  // Zero padding keeps the circular correlation from wrapping round.
  const fftSize = 2 ** Math.ceil(Math.log2(frameSize + maxLag));
  const transformFrame = createRealFft(fftSize);
  const paddedFrame = new Float64Array(fftSize);
  const powers = new Float64Array(fftSize);
  const correlations = new Float64Array(maxLag + 1);

  return function computeCorrelations(frame: ArrayLike<number>): Float64Array {
    paddedFrame.set(frame);
    const {real, imaginary} = transformFrame(paddedFrame);
    for (let bin = 0; bin <= fftSize / 2; bin++) {
      const binReal = real[bin];
      const binImaginary = imaginary[bin];
      const power = binReal * binReal + binImaginary * binImaginary;
      powers[bin] = power;
      powers[(fftSize - bin) % fftSize] = power;
    }
    // The power spectrum is real and even, so its DFT is also its inverse DFT.
    const products = transformFrame(powers).real;

    let energy = (2 * products[0]) / fftSize;
    for (let lag = 0; lag <= maxLag; lag++) {
      correlations[lag] =
        energy > 0 ? (2 * products[lag]) / fftSize / energy : 0;
      const first = frame[lag];
      const last = frame[frameSize - 1 - lag];
      energy -= first * first + last * last;
    }
    return correlations;
  };
}

/**
 * The normalised autocorrelation at one lag, from every `stride`-th pair. Any
 * subset of the pairs gives 1 at the period, so `stride` does not move the peak.
 */
export function computeCorrelationAtLag(
  frame: ArrayLike<number>,
  lag: number,
  stride: number,
): number {
  const pairCount = frame.length - lag;
  let product = 0;
  let energy = 0;
  for (let index = 0; index < pairCount; index += stride) {
    const earlier = frame[index];
    const later = frame[index + lag];
    product += earlier * later;
    energy += earlier * earlier + later * later;
  }
  return energy > 0 ? (2 * product) / energy : 0;
}
