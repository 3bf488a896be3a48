import {createFrameSplitter} from '../dsp/frameSplitter';
import {findSpectralPeak} from '../dsp/peaks';
import {
  createPowerSpectrum,
  HANN_NOISE_BANDWIDTH_BINS,
} from '../dsp/powerSpectrum';
import {convertToRelativeDb, type AudioFormat} from './blockLevel';

export const SPECTRUM_BAND_COUNT = 36;

const FRAME_SIZE = 2048;
const MIN_FREQUENCY_HZ = 40;
const MAX_FREQUENCY_HZ = 18_000;
const OCTAVE_COUNT = Math.log2(MAX_FREQUENCY_HZ / MIN_FREQUENCY_HZ);
const LEVEL_DECAY_DB_PER_SEC = 80;
const PEAK_DECAY_DB_PER_SEC = 25;
const PEAK_HOLD_SEC = 1.5;

/** Maps a frequency to the logarithmic axis of the bands, from 0 to 1. */
export function computeAxisPosition(frequencyHz: number): number {
  return Math.log2(frequencyHz / MIN_FREQUENCY_HZ) / OCTAVE_COUNT;
}

/** Bin `n` spans n ± 0.5, and counts by its overlap with the range. */
function sumBins(powers: Float64Array, startBin: number, endBin: number) {
  const firstBin = Math.round(startBin);
  const lastBin = Math.round(endBin);
  if (firstBin === lastBin) {
    return powers[firstBin] * (endBin - startBin);
  }
  let sum =
    powers[firstBin] * (firstBin + 0.5 - startBin) +
    powers[lastBin] * (endBin - lastBin + 0.5);
  for (let bin = firstBin + 1; bin < lastBin; bin++) {
    sum += powers[bin];
  }
  return sum;
}

/** Levels are in dB relative to `referenceRms`, and -Infinity for silence. */
export function createSpectrumAnalyzer(
  {sampleRateHz, referenceRms}: AudioFormat,
  hopSize: number,
) {
  const computePowers = createPowerSpectrum(FRAME_SIZE);
  const binWidthHz = sampleRateHz / FRAME_SIZE;
  const hopSec = hopSize / sampleRateHz;
  const computeEdgeBin = (edgeIndex: number) =>
    (MIN_FREQUENCY_HZ / binWidthHz) *
    2 ** ((OCTAVE_COUNT * edgeIndex) / SPECTRUM_BAND_COUNT);
  const bands = Array.from({length: SPECTRUM_BAND_COUNT}, (_, index) => ({
    startBin: computeEdgeBin(index),
    endBin: computeEdgeBin(index + 1),
    levelDb: -Infinity,
    peakDb: -Infinity,
    peakAgeSec: 0,
  }));
  let dominantHz: number | null = null;

  function updateBand(band: (typeof bands)[number], powers: Float64Array) {
    const meanSquare =
      sumBins(powers, band.startBin, band.endBin) / HANN_NOISE_BANDWIDTH_BINS;
    band.levelDb = Math.max(
      convertToRelativeDb(meanSquare, referenceRms),
      band.levelDb - LEVEL_DECAY_DB_PER_SEC * hopSec,
    );
    band.peakAgeSec += hopSec;
    if (band.peakAgeSec > PEAK_HOLD_SEC) {
      band.peakDb -= PEAK_DECAY_DB_PER_SEC * hopSec;
    }
    if (band.levelDb >= band.peakDb) {
      band.peakDb = band.levelDb;
      band.peakAgeSec = 0;
    }
  }

  function addFrame(frame: Int16Array) {
    const powers = computePowers(frame);
    bands.forEach(band => updateBand(band, powers));
    const peak = findSpectralPeak(
      powers.subarray(0, Math.ceil(MAX_FREQUENCY_HZ / binWidthHz)),
      Math.round(MIN_FREQUENCY_HZ / binWidthHz),
    );
    dominantHz = peak && peak.position * binWidthHz;
  }

  return {
    addSamples: createFrameSplitter(FRAME_SIZE, hopSize, addFrame),
    getSpectrum: () => ({
      levelsDb: bands.map(band => band.levelDb),
      peaksDb: bands.map(band => band.peakDb),
      dominantHz,
    }),
  };
}
