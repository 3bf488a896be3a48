import {createFrameSplitter} from '../../dsp/frameSplitter';
import {createPowerSpectrum} from '../../dsp/powerSpectrum';

const DECIMATION_FACTOR = 4;
/** In decimated samples: a 46 ms frame every 23 ms at 44.1 kHz. */
const FRAME_SIZE = 512;
const HOP_SIZE = 256;
/** Input samples between two onset strengths. */
export const ONSET_HOP_SIZE = HOP_SIZE * DECIMATION_FACTOR;
/** Seven bands of about an octave, from 43 Hz to 5.5 kHz at 44.1 kHz. */
const BAND_EDGE_BINS = [2, 6, 12, 24, 48, 96, 192, 256];
/** Time constant of each band's mean and variance: about 1.5 s. */
const AVERAGING_FRAME_COUNT = 64;

/**
 * Returns a function that gives the spectral flux of bins `startBin` up to
 * `endBin` as a z-score, so that neither the input level nor the room's
 * frequency response decides how much a band counts.
 */
function createBandFlux(startBin: number, endBin: number) {
  let previousMagnitudes = new Float64Array(endBin);
  let olderMagnitudes = new Float64Array(endBin);
  let frameCount = 0;
  let mean = 0;
  let variance = 0;

  return function computeBandFlux(powers: Float64Array): number {
    // Adjacent frames overlap, so the rise is measured across two hops.
    const magnitudes = olderMagnitudes;
    let flux = 0;
    for (let bin = startBin; bin < endBin; bin++) {
      const magnitude = Math.sqrt(powers[bin]);
      const rise = magnitude - magnitudes[bin];
      if (rise > 0) {
        flux += rise;
      }
      magnitudes[bin] = magnitude;
    }
    olderMagnitudes = previousMagnitudes;
    previousMagnitudes = magnitudes;

    frameCount += 1;
    const weight = 1 / Math.min(frameCount, AVERAGING_FRAME_COUNT);
    mean += weight * (flux - mean);
    variance += weight * ((flux - mean) ** 2 - variance);
    return variance > 0 ? (flux - mean) / Math.sqrt(variance) : 0;
  };
}

/**
 * Returns a function that accepts PCM chunks of any size and reports one onset
 * strength per `ONSET_HOP_SIZE` samples. The strength has a mean of about 0.
 */
export function createOnsetDetector(onStrength: (strength: number) => void) {
  const computePowers = createPowerSpectrum(FRAME_SIZE);
  const frame = new Int32Array(FRAME_SIZE);
  const bands = BAND_EDGE_BINS.slice(1).map((endBin, index) =>
    createBandFlux(BAND_EDGE_BINS[index], endBin),
  );

  return createFrameSplitter(ONSET_HOP_SIZE, ONSET_HOP_SIZE, hop => {
    frame.copyWithin(0, HOP_SIZE);
    // A plain sum aliases the cymbals, whose onsets keep their timing.
    for (let index = 0; index < HOP_SIZE; index++) {
      const start = index * DECIMATION_FACTOR;
      frame[FRAME_SIZE - HOP_SIZE + index] =
        hop[start] + hop[start + 1] + hop[start + 2] + hop[start + 3];
    }
    const powers = computePowers(frame);
    onStrength(
      bands.reduce((sum, computeBandFlux) => sum + computeBandFlux(powers), 0),
    );
  });
}
