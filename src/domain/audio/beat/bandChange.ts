import {createStandardizer} from './standardizer';

interface ChangeBand {
  startBin: number;
  endBin: number;
  windowFrameCount: number;
  /** The weight of a bin that rises, relative to one that falls. */
  riseWeight: number;
}

export const CHANGE_BANDS: readonly ChangeBand[] = [
  // Bass up to 260 Hz, over 160 ms: an eighth note at a fast tempo.
  {startBin: 2, endBin: 12, windowFrameCount: 7, riseWeight: 1},
  // Chords up to 2 kHz, over 230 ms. Rises count less, because snares and
  // chords often start on the off-beat.
  {startBin: 12, endBin: 96, windowFrameCount: 10, riseWeight: 0.4},
];

/**
 * Returns a function that gives, as a z-score, how much the spectrum of bins
 * `startBin` up to `endBin` differs between the latest two windows. Notes and
 * chords tend to change on the beat, even where the off-beat is as loud. The
 * change belongs to the first frame of the newer window.
 */
export function createBandChange({
  startBin,
  endBin,
  windowFrameCount,
  riseWeight,
}: ChangeBand) {
  const standardizeValue = createStandardizer();
  const history = Array.from(
    {length: 2 * windowFrameCount},
    () => new Float64Array(endBin),
  );
  /** The sum of each bin's magnitudes in the newer window, minus the older one. */
  const differences = new Float64Array(endBin);
  let oldestIndex = 0;

  return function computeBandChange(powers: Float64Array): number {
    const oldestMagnitudes = history[oldestIndex];
    const boundaryMagnitudes =
      history[(oldestIndex + windowFrameCount) % history.length];
    let change = 0;
    let bandPower = 0;
    for (let bin = startBin; bin < endBin; bin++) {
      const magnitude = Math.sqrt(powers[bin]);
      const difference =
        differences[bin] +
        magnitude -
        2 * boundaryMagnitudes[bin] +
        oldestMagnitudes[bin];
      differences[bin] = difference;
      oldestMagnitudes[bin] = magnitude;
      change += difference > 0 ? riseWeight * difference : -difference;
      bandPower += powers[bin];
    }
    oldestIndex = (oldestIndex + 1) % history.length;
    return standardizeValue(change, bandPower);
  };
}
