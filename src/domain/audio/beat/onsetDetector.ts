import {createFrameSplitter} from '../../dsp/frameSplitter';
import {computeMean, createPowerSpectrum} from '../../dsp/powerSpectrum';
import {createBandFlux} from './bandFlux';

const DECIMATION_FACTOR = 4;
/** In decimated samples: a 46 ms frame every 23 ms at 44.1 kHz. */
const FRAME_SIZE = 512;
const HOP_SIZE = 256;
/** Input samples between two onset strengths. */
export const ONSET_HOP_SIZE = HOP_SIZE * DECIMATION_FACTOR;
/** Seven bands of about an octave, from 43 Hz to 5.5 kHz at 44.1 kHz. */
const BAND_EDGE_BINS = [2, 6, 12, 24, 48, 96, 192, 256];
/** The bands of noise are independent; those of music add up to more. */
export const NOISE_STRENGTH_VARIANCE = BAND_EDGE_BINS.length - 1;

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
    const totalPower = computeMean(powers) * powers.length;
    onStrength(
      bands.reduce(
        (sum, computeBandFlux) => sum + computeBandFlux(powers, totalPower),
        0,
      ),
    );
  });
}
