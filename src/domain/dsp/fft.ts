/** Bins 0 (DC) to frameSize / 2 (Nyquist) of a real signal. */
interface Spectrum {
  real: Float64Array;
  imaginary: Float64Array;
}

function createBitReversalTable(size: number): Uint32Array {
  const table = new Uint32Array(size);
  for (let index = 1; index < size; index++) {
    table[index] = (table[index >> 1] >> 1) | (index & 1 ? size >> 1 : 0);
  }
  return table;
}

/**
 * Returns the unscaled DFT of `frameSize` real samples. Each call overwrites
 * the previous result.
 *
 * Even and odd samples form one complex signal of half the length, which halves
 * the work of the radix-2 transform.
 */
export function createRealFft(frameSize: number) {
  if (frameSize < 2 || !Number.isInteger(Math.log2(frameSize))) {
    throw new RangeError(
      `frameSize must be a power of two, received ${frameSize}`,
    );
  }
  const halfSize = frameSize / 2;
  const reversedIndices = createBitReversalTable(halfSize);
  const angles = Float64Array.from(
    {length: halfSize},
    (_, index) => (-2 * Math.PI * index) / frameSize,
  );
  const twiddles: Spectrum = {
    real: angles.map(Math.cos),
    imaginary: angles.map(Math.sin),
  };
  const spectrum: Spectrum = {
    real: new Float64Array(halfSize + 1),
    imaginary: new Float64Array(halfSize + 1),
  };

  return function transformFrame(frame: ArrayLike<number>): Spectrum {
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
    applyButterflies(spectrum, twiddles);
    unpackRealSpectrum(spectrum, twiddles);
    return spectrum;
  };
}

/** Transforms a complex signal, given in bit-reversed order, in place. */
function applyButterflies(
  {real, imaginary}: Spectrum,
  {real: cosines, imaginary: sines}: Spectrum,
) {
  const size = cosines.length;
  for (let span = 1; span < size; span *= 2) {
    const stride = 2 * span;
    for (let offset = 0; offset < span; offset++) {
      const cosine = cosines[(offset * size) / span];
      const sine = sines[(offset * size) / span];
      for (let even = offset; even < size; even += stride) {
        const odd = even + span;
        const evenReal = real[even];
        const evenImaginary = imaginary[even];
        const oddReal = real[odd];
        const oddImaginary = imaginary[odd];
        const rotatedReal = oddReal * cosine - oddImaginary * sine;
        const rotatedImaginary = oddReal * sine + oddImaginary * cosine;
        real[even] = evenReal + rotatedReal;
        imaginary[even] = evenImaginary + rotatedImaginary;
        real[odd] = evenReal - rotatedReal;
        imaginary[odd] = evenImaginary - rotatedImaginary;
      }
    }
  }
}

/** Separates the spectra of the even and odd samples, and combines them. */
function unpackRealSpectrum(
  {real, imaginary}: Spectrum,
  {real: cosines, imaginary: sines}: Spectrum,
) {
  const size = cosines.length;
  real[size] = real[0];
  imaginary[size] = imaginary[0];
  for (let bin = 0; bin <= size / 2; bin++) {
    const mirrorBin = size - bin;
    const evenReal = (real[bin] + real[mirrorBin]) / 2;
    const evenImaginary = (imaginary[bin] - imaginary[mirrorBin]) / 2;
    const oddReal = imaginary[bin] - evenImaginary;
    const oddImaginary = evenReal - real[bin];
    const rotatedReal = oddReal * cosines[bin] - oddImaginary * sines[bin];
    const rotatedImaginary = oddReal * sines[bin] + oddImaginary * cosines[bin];
    real[bin] = evenReal + rotatedReal;
    imaginary[bin] = rotatedImaginary + evenImaginary;
    real[mirrorBin] = evenReal - rotatedReal;
    imaginary[mirrorBin] = rotatedImaginary - evenImaginary;
  }
}
