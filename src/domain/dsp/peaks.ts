export interface Peak {
  /** A fractional index. */
  position: number;
  value: number;
}

/** Fits a parabola through three values at positions -1, 0 and 1. */
export function interpolatePeak(
  previous: number,
  center: number,
  next: number,
): Peak {
  const curvature = previous - 2 * center + next;
  const position = curvature < 0 ? (previous - next) / (2 * curvature) : 0;
  return {position, value: center - ((previous - next) * position) / 4};
}

/**
 * Returns the fractional bin and the power of the strongest local maximum from
 * `firstBin` upwards, or null if there is none.
 */
export function findSpectralPeak(
  powers: Float64Array,
  firstBin: number,
): Peak | null {
  const lastBin = powers.length - 2;
  let peakBin = 0;
  let peakPower = 0;
  for (let bin = Math.max(1, firstBin); bin <= lastBin; bin++) {
    const power = powers[bin];
    if (
      power > peakPower &&
      power >= powers[bin - 1] &&
      power >= powers[bin + 1]
    ) {
      peakBin = bin;
      peakPower = power;
    }
  }
  if (peakPower === 0) {
    return null;
  }
  // The main lobe of a Hann window is close to a parabola on a log scale.
  const getLogPower = (bin: number) => Math.log(powers[bin] + Number.MIN_VALUE);
  const {position, value} = interpolatePeak(
    getLogPower(peakBin - 1),
    getLogPower(peakBin),
    getLogPower(peakBin + 1),
  );
  return {position: peakBin + position, value: Math.exp(value)};
}
