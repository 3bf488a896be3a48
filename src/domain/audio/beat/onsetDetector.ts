import {createFrameSplitter} from '../../dsp/frameSplitter';
import {computeMean, createPowerSpectrum} from '../../dsp/powerSpectrum';
import {createBandFlux} from './bandFlux';
import {createNoteChanges, NOTE_CHANGE_COUNT} from './noteChanges';

const DECIMATION_FACTOR = 4;
/** In decimated samples: a 46 ms frame every 23 ms at 44.1 kHz. */
const FRAME_SIZE = 512;
const HOP_SIZE = 256;
/** Input samples between two onset strengths. */
export const ONSET_HOP_SIZE = HOP_SIZE * DECIMATION_FACTOR;
/** A sound's onset strength peaks this long after the sound starts. */
export const ONSET_DELAY_FRAMES = 1.5;
/** Seven bands of about an octave, from 43 Hz to 5.5 kHz at 44.1 kHz. */
const FLUX_EDGE_BINS = [2, 6, 12, 24, 48, 96, 192, 256];
const FLUX_BAND_COUNT = FLUX_EDGE_BINS.length - 1;
/** The bands of noise are independent; those of music add up to more. */
export const NOISE_STRENGTH_VARIANCE = FLUX_BAND_COUNT;
export const FEATURE_COUNT = FLUX_BAND_COUNT + NOTE_CHANGE_COUNT;

export interface OnsetFrame {
  /** How sharply the spectrum rose. The mean is about 0. */
  strength: number;
  /** Z-scores of each band's rise, followed by those of the note changes. */
  features: number[];
}

/**
 * Returns a function that accepts PCM chunks of any size and calls `onFrame`
 * once per `ONSET_HOP_SIZE` samples.
 */
export function createOnsetDetector(onFrame: (frame: OnsetFrame) => void) {
  const computePowers = createPowerSpectrum(FRAME_SIZE);
  const samples = new Int32Array(FRAME_SIZE);
  const fluxBands = FLUX_EDGE_BINS.slice(1).map((endBin, index) =>
    createBandFlux(FLUX_EDGE_BINS[index], endBin),
  );
  const computeNoteChanges = createNoteChanges();

  return createFrameSplitter(ONSET_HOP_SIZE, ONSET_HOP_SIZE, hop => {
    samples.copyWithin(0, HOP_SIZE);
    // A plain sum aliases the cymbals, whose onsets keep their timing.
    for (let index = 0; index < HOP_SIZE; index++) {
      const start = index * DECIMATION_FACTOR;
      samples[FRAME_SIZE - HOP_SIZE + index] =
        hop[start] + hop[start + 1] + hop[start + 2] + hop[start + 3];
    }
    const powers = computePowers(samples);
    const totalPower = computeMean(powers) * powers.length;
    const fluxes = fluxBands.map(computeFlux =>
      computeFlux(powers, totalPower),
    );
    onFrame({
      strength: fluxes.reduce((sum, flux) => sum + flux),
      features: fluxes.concat(computeNoteChanges(powers)),
    });
  });
}
