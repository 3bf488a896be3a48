import {
  createBitReversalTable,
  transformComplex,
  type ComplexArray,
} from './complexFft';

/**
 * Returns a function that gives bins 0 to frameSize / 2 of the unscaled DFT of
 * `frameSize` real samples. Each call overwrites the previous result.
 *
 * Even and odd samples form one complex signal of half the length, which halves
 * the work of the radix-4 transform.
 */
export function createRealFft(frameSize: number) {
  if (frameSize < 2 || frameSize !== 2 ** Math.round(Math.log2(frameSize))) {
    throw new RangeError(
      `frameSize must be a power of two, received ${frameSize}`,
    );
  }
  const halfSize = frameSize / 2;
  const reversedIndices = createBitReversalTable(halfSize);
  const angles = Float64Array.from(
    {length: frameSize},
    (_, index) => (-2 * Math.PI * index) / frameSize,
  );
  const twiddles: ComplexArray = {
    real: angles.map(Math.cos),
    imaginary: angles.map(Math.sin),
  };
  const spectrum: ComplexArray = {
    real: new Float64Array(halfSize + 1),
    imaginary: new Float64Array(halfSize + 1),
  };

  return function transformFrame(frame: ArrayLike<number>): ComplexArray {
    if (frame.length !== frameSize) {
      throw new RangeError(
        `frame.length must be ${frameSize}, received ${frame.length}`,
      );
    }
    const {real, imaginary} = spectrum;
    for (let index = 0; index < halfSize; index++) {
      const sampleIndex = 2 * reversedIndices[index];
      real[index] = frame[sampleIndex];
      imaginary[index] = frame[sampleIndex + 1];
    }
    transformComplex(spectrum, twiddles, halfSize);
    unpackRealSpectrum(spectrum, twiddles, halfSize);
    return spectrum;
  };
}

/** Separates the spectra of the even and odd samples, and combines them. */
function unpackRealSpectrum(
  {real, imaginary}: ComplexArray,
  {real: cosines, imaginary: sines}: ComplexArray,
  size: number,
) {
  real[size] = real[0];
  imaginary[size] = imaginary[0];
  for (let bin = 0; bin <= size / 2; bin++) {
    const mirrorBin = size - bin;
    const binReal = real[bin];
    const binImaginary = imaginary[bin];
    const cosine = cosines[bin];
    const sine = sines[bin];
    const evenReal = (binReal + real[mirrorBin]) / 2;
    const evenImaginary = (binImaginary - imaginary[mirrorBin]) / 2;
    const oddReal = binImaginary - evenImaginary;
    const oddImaginary = evenReal - binReal;
    const rotatedReal = oddReal * cosine - oddImaginary * sine;
    const rotatedImaginary = oddReal * sine + oddImaginary * cosine;
    real[bin] = evenReal + rotatedReal;
    imaginary[bin] = rotatedImaginary + evenImaginary;
    real[mirrorBin] = evenReal - rotatedReal;
    imaginary[mirrorBin] = rotatedImaginary - evenImaginary;
  }
}
