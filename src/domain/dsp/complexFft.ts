export interface ComplexArray {
  real: Float64Array;
  imaginary: Float64Array;
}

export function createBitReversalTable(size: number): Uint32Array {
  const table = new Uint32Array(size);
  for (let index = 1; index < size; index++) {
    table[index] = (table[index >> 1] >> 1) | (index & 1 ? size >> 1 : 0);
  }
  return table;
}

/** Replaces each pair of values with its two-point DFT. */
function mergePairs(values: Float64Array, size: number) {
  for (let index = 0; index < size; index += 2) {
    const first = values[index];
    const second = values[index + 1];
    values[index] = first + second;
    values[index + 1] = first - second;
  }
}

/** Merges each four adjacent DFTs of `span` points, a to d, into one. */
function mergeQuadruples(
  {real, imaginary}: ComplexArray,
  {real: cosines, imaginary: sines}: ComplexArray,
  size: number,
  span: number,
) {
  const stride = 4 * span;
  for (let offset = 0; offset < span; offset++) {
    // In bit-reversed order, b takes the second power of the twiddle and c the first.
    const step = (offset * cosines.length) / stride;
    const bCosine = cosines[2 * step];
    const bSine = sines[2 * step];
    const cCosine = cosines[step];
    const cSine = sines[step];
    const dCosine = cosines[3 * step];
    const dSine = sines[3 * step];

    for (let a = offset; a < size; a += stride) {
      const b = a + span;
      const c = b + span;
      const d = c + span;
      const aReal = real[a];
      const aImaginary = imaginary[a];
      let bReal = real[b];
      let bImaginary = imaginary[b];
      let cReal = real[c];
      let cImaginary = imaginary[c];
      let dReal = real[d];
      let dImaginary = imaginary[d];

      // The twiddles are 1 at offset 0, which covers the whole first pass.
      if (offset > 0) {
        const bRotatedReal = bReal * bCosine - bImaginary * bSine;
        bImaginary = bReal * bSine + bImaginary * bCosine;
        bReal = bRotatedReal;
        const cRotatedReal = cReal * cCosine - cImaginary * cSine;
        cImaginary = cReal * cSine + cImaginary * cCosine;
        cReal = cRotatedReal;
        const dRotatedReal = dReal * dCosine - dImaginary * dSine;
        dImaginary = dReal * dSine + dImaginary * dCosine;
        dReal = dRotatedReal;
      }

      const abSumReal = aReal + bReal;
      const abSumImaginary = aImaginary + bImaginary;
      const abDifferenceReal = aReal - bReal;
      const abDifferenceImaginary = aImaginary - bImaginary;
      const cdSumReal = cReal + dReal;
      const cdSumImaginary = cImaginary + dImaginary;
      const cdDifferenceReal = cReal - dReal;
      const cdDifferenceImaginary = cImaginary - dImaginary;

      real[a] = abSumReal + cdSumReal;
      imaginary[a] = abSumImaginary + cdSumImaginary;
      real[b] = abDifferenceReal + cdDifferenceImaginary;
      imaginary[b] = abDifferenceImaginary - cdDifferenceReal;
      real[c] = abSumReal - cdSumReal;
      imaginary[c] = abSumImaginary - cdSumImaginary;
      real[d] = abDifferenceReal - cdDifferenceImaginary;
      imaginary[d] = abDifferenceImaginary + cdDifferenceReal;
    }
  }
}

/**
 * Transforms `size` complex values, given in bit-reversed order, in place.
 * `twiddles` holds one clockwise turn of the unit circle in a multiple of `size` steps.
 */
export function transformComplex(
  values: ComplexArray,
  twiddles: ComplexArray,
  size: number,
) {
  const isPowerOfFour = Math.round(Math.log2(size)) % 2 === 0;
  if (!isPowerOfFour) {
    mergePairs(values.real, size);
    mergePairs(values.imaginary, size);
  }
  for (let span = isPowerOfFour ? 1 : 2; span < size; span *= 4) {
    mergeQuadruples(values, twiddles, size, span);
  }
}
