import {findSpectralPeak} from '../dsp/peaks';
import {createPowerSpectrum} from '../dsp/powerSpectrum';
import {convertToRpm} from './rpm';
import type {SampleWindow} from './sampleBuffer';
import {measureSampleGrid, type SampleGrid} from './sampleGrid';

/** Slower motion is handling and tilt, not vibration. */
const MIN_FREQUENCY_HZ = 1;
/** Weaker peaks are within the noise of a phone's accelerometer. */
const MIN_PEAK_RMS_MPS2 = 0.005;
/** A bin of white noise exceeds this multiple of the median once in 2^20. */
const MIN_PEAK_TO_MEDIAN_POWER = 20;

export interface VibrationSpectrum {
  sampleRateHz: number;
  /** The Nyquist frequency. */
  maxFrequencyHz: number;
  /** The RMS in each bin from 0 to `maxFrequencyHz`. */
  levelsMps2: Float64Array;
  /** Null if no peak stands clear of the noise. */
  dominant: {frequencyHz: number; speedRpm: number} | null;
}

const transformsByFrameSize = new Map<
  number,
  ReturnType<typeof createPowerSpectrum>
>();

function getTransform(frameSize: number) {
  const transform =
    transformsByFrameSize.get(frameSize) ?? createPowerSpectrum(frameSize);
  transformsByFrameSize.set(frameSize, transform);
  return transform;
}

/**
 * The sum over the axes does not depend on the phone's orientation. A spectrum
 * of the vector's magnitude would double the frequency.
 */
function sumAxisPowers(
  {series}: SampleWindow,
  {gridIndexes, gridLength}: SampleGrid,
  frameSize: number,
) {
  const computePowers = getTransform(frameSize);
  const firstGridIndex = gridLength - frameSize;
  const binCount = frameSize / 2 + 1;
  const frame = new Float64Array(frameSize);
  const totalPowers = new Float64Array(binCount);
  for (const values of series) {
    for (
      let index = values.length - 1;
      index >= 0 && gridIndexes[index] >= firstGridIndex;
      index--
    ) {
      frame[gridIndexes[index] - firstGridIndex] = values[index];
    }
    const powers = computePowers(frame);
    for (let bin = 0; bin < binCount; bin++) {
      totalPowers[bin] += powers[bin];
    }
  }
  return totalPowers;
}

function findDominantPeak(powers: Float64Array, binWidthHz: number) {
  const peak = findSpectralPeak(
    powers,
    Math.ceil(MIN_FREQUENCY_HZ / binWidthHz),
  );
  const medianPower = powers.slice().sort()[powers.length >> 1];
  const minPower = Math.max(
    MIN_PEAK_RMS_MPS2 ** 2,
    MIN_PEAK_TO_MEDIAN_POWER * medianPower,
  );
  if (peak === null || peak.value < minPower) {
    return null;
  }
  const frequencyHz = peak.position * binWidthHz;
  return {frequencyHz, speedRpm: convertToRpm(frequencyHz)};
}

/** Transforms the newest samples of `window` that fill a power-of-two frame. */
export function computeVibrationSpectrum(
  window: SampleWindow,
): VibrationSpectrum {
  const grid = measureSampleGrid(window.timestampsMs);
  const frameSize = 2 ** Math.floor(Math.log2(grid.gridLength));
  const powers = sumAxisPowers(window, grid, frameSize);
  return {
    sampleRateHz: grid.sampleRateHz,
    maxFrequencyHz: grid.sampleRateHz / 2,
    levelsMps2: powers.map(Math.sqrt),
    dominant: findDominantPeak(powers, grid.sampleRateHz / frameSize),
  };
}
