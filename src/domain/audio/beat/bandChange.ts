import {createStandardizer} from './standardizer';

/** About 160 ms, an eighth note at a fast tempo. */
const WINDOW_FRAME_COUNT = 7;
/** A sound's change peaks this many frames after its flux. */
export const CHANGE_DELAY_FRAMES = WINDOW_FRAME_COUNT - 1;

/**
 * Returns a function that gives, as a z-score, how much the spectrum of bins
 * `startBin` up to `endBin` differs between the latest two windows. Notes and
 * chords tend to change on the beat, even where the off-beat is as loud.
 */
export function createBandChange(startBin: number, endBin: number) {
  const standardizeValue = createStandardizer();
  const history = Array.from(
    {length: 2 * WINDOW_FRAME_COUNT},
    () => new Float64Array(endBin),
  );
  /** The sum of each bin's magnitudes in the newer window, minus the older one. */
  const differences = new Float64Array(endBin);
  let oldestIndex = 0;

  return function computeBandChange(powers: Float64Array): number {
    const oldestMagnitudes = history[oldestIndex];
    const boundaryMagnitudes =
      history[(oldestIndex + WINDOW_FRAME_COUNT) % history.length];
    let change = 0;
    let bandPower = 0;
    for (let bin = startBin; bin < endBin; bin++) {
      const magnitude = Math.sqrt(powers[bin]);
      differences[bin] +=
        magnitude - 2 * boundaryMagnitudes[bin] + oldestMagnitudes[bin];
      oldestMagnitudes[bin] = magnitude;
      change += Math.abs(differences[bin]);
      bandPower += powers[bin];
    }
    oldestIndex = (oldestIndex + 1) % history.length;
    return standardizeValue(change, bandPower);
  };
}
