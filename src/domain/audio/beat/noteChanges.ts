import {createStandardizer} from './standardizer';

/** Bass up to 260 Hz, chords up to 780 Hz and melody up to 2 kHz, at 44.1 kHz. */
const EDGE_BINS = [2, 12, 36, 96];
const END_BIN = EDGE_BINS[EDGE_BINS.length - 1];
/** About a sixteenth, an eighth and a quarter note at 130 BPM. */
const WINDOW_FRAME_COUNTS = [5, 10, 20];
/** The half-width of a Hann window's main lobe. */
const CONTRAST_BIN_OFFSET = 2;
/** About 1.5 s. */
const MEAN_FRAME_COUNT = 64;
/** Keeps digital silence from dividing by zero. */
const MIN_MAGNITUDE = 1e-3;
const MIN_VARIANCE = 1e-9;

export const NOTE_CHANGE_COUNT =
  WINDOW_FRAME_COUNTS.length * (EDGE_BINS.length - 1);

/**
 * Returns a function that gives how far each bin stands out from a nearby one.
 * A note changes that contrast, whereas a drum raises both bins.
 */
function createSpectralContrast() {
  const meanMagnitudes = new Float64Array(END_BIN + CONTRAST_BIN_OFFSET);
  const levels = new Float64Array(meanMagnitudes.length);
  const contrasts = new Float64Array(END_BIN);
  let frameCount = 0;

  return function computeContrasts(powers: Float64Array): Float64Array {
    frameCount = Math.min(frameCount + 1, MEAN_FRAME_COUNT);
    for (let bin = 0; bin < END_BIN + CONTRAST_BIN_OFFSET; bin++) {
      const magnitude = Math.sqrt(powers[bin]);
      meanMagnitudes[bin] += (magnitude - meanMagnitudes[bin]) / frameCount;
      levels[bin] = Math.log1p(
        magnitude / (meanMagnitudes[bin] + MIN_MAGNITUDE),
      );
    }
    for (let bin = 0; bin < END_BIN; bin++) {
      contrasts[bin] = levels[bin + CONTRAST_BIN_OFFSET] - levels[bin];
    }
    return contrasts;
  };
}

/** `totals` holds the running sum of each bin's contrast, newest frame first. */
function createBandChange(
  startBin: number,
  endBin: number,
  windowFrameCount: number,
) {
  const standardizeValue = createStandardizer();

  return function computeBandChange(totals: Float64Array[]): number {
    const endTotals = totals[0];
    const middleTotals = totals[windowFrameCount];
    const startTotals = totals[2 * windowFrameCount];
    let change = 0;
    for (let bin = startBin; bin < endBin; bin++) {
      // The newer window's sum minus the older window's.
      change += Math.abs(
        endTotals[bin] - 2 * middleTotals[bin] + startTotals[bin],
      );
    }
    return standardizeValue(change, MIN_VARIANCE);
  };
}

/**
 * Returns a function that gives, as a z-score for each window length and band,
 * how much the notes differ between the latest two windows. Notes and chords
 * tend to change on the beat, even where the off-beat is as loud.
 */
export function createNoteChanges() {
  const computeContrasts = createSpectralContrast();
  const bands = WINDOW_FRAME_COUNTS.flatMap(windowFrameCount =>
    EDGE_BINS.slice(1).map((endBin, index) =>
      createBandChange(EDGE_BINS[index], endBin, windowFrameCount),
    ),
  );
  const totals = Array.from(
    {length: 2 * Math.max(...WINDOW_FRAME_COUNTS) + 1},
    () => new Float64Array(END_BIN),
  );

  return function computeNoteChanges(powers: Float64Array): number[] {
    const contrasts = computeContrasts(powers);
    // The oldest array is reused for the newest frame.
    totals.unshift(...totals.splice(-1));
    const [newestTotals, previousTotals] = totals;
    for (let bin = 0; bin < END_BIN; bin++) {
      newestTotals[bin] = previousTotals[bin] + contrasts[bin];
    }
    return bands.map(computeBandChange => computeBandChange(totals));
  };
}
