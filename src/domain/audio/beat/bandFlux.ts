import {createStandardizer} from './standardizer';

/**
 * The variance of the flux of noise, relative to the band's power. As a floor, it
 * keeps the ripple of a steadier sound, such as mains hum, from being amplified.
 */
const MIN_VARIANCE_RATIO = 0.25;
/** A band this far below the whole spectrum may hold only leakage. */
const LEAKAGE_POWER_RATIO = 1e-4;

/**
 * Returns a function that gives the spectral flux of bins `startBin` up to
 * `endBin` as a z-score, so that neither the input level nor the room's
 * frequency response decides how much a band counts.
 */
export function createBandFlux(startBin: number, endBin: number) {
  const standardizeValue = createStandardizer();
  let previousMagnitudes = new Float64Array(endBin);
  let olderMagnitudes = new Float64Array(endBin);

  return function computeBandFlux(
    powers: Float64Array,
    totalPower: number,
  ): number {
    // Adjacent frames overlap, so the rise is measured across two hops.
    const magnitudes = olderMagnitudes;
    let flux = 0;
    let bandPower = LEAKAGE_POWER_RATIO * totalPower;
    for (let bin = startBin; bin < endBin; bin++) {
      const power = powers[bin];
      const magnitude = Math.sqrt(power);
      const rise = magnitude - magnitudes[bin];
      if (rise > 0) {
        flux += rise;
      }
      magnitudes[bin] = magnitude;
      bandPower += power;
    }
    olderMagnitudes = previousMagnitudes;
    previousMagnitudes = magnitudes;
    return standardizeValue(flux, MIN_VARIANCE_RATIO * bandPower);
  };
}
