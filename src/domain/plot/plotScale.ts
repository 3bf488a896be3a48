type Series = readonly ArrayLike<number>[];

const SCALE_MANTISSAS = [1, 2, 5];

/** Ignores NaN. Both extremes are 0 if there is no other value. */
function findExtremes(series: Series) {
  let min = Infinity;
  let max = -Infinity;
  for (const values of series) {
    for (let index = values.length - 1; index >= 0; index--) {
      const value = values[index];
      min = value < min ? value : min;
      max = value > max ? value : max;
    }
  }
  return min <= max ? {min, max} : {min: 0, max: 0};
}

/** Returns the largest absolute value. */
export function findAmplitude(series: Series): number {
  const {min, max} = findExtremes(series);
  return Math.max(max, -min);
}

/** Returns the range of `series`, widened to `minSpan` so that noise looks small. */
export function computePlotRange(series: Series, minSpan: number) {
  const {min, max} = findExtremes(series);
  const margin = Math.max(0, minSpan - (max - min)) / 2;
  return {min: min - margin, max: max + margin};
}

/** Shifts `values` so that the middle of their range is 0. */
export function centerValues(values: Float64Array): Float64Array {
  const {min, max} = findExtremes([values]);
  const center = (min + max) / 2;
  return values.map(value => value - center);
}

/** Rounds a positive `amplitude` up to 1, 2 or 5 times a power of ten. */
export function roundUpToScale(amplitude: number): number {
  const exponent = Math.floor(Math.log10(amplitude));
  // Parsing gives exactly 0.05, where 5 * 10 ** -2 has a rounding error.
  return (
    SCALE_MANTISSAS.map(mantissa => Number(`${mantissa}e${exponent}`)).find(
      scale => scale >= amplitude,
    ) ?? Number(`10e${exponent}`)
  );
}
