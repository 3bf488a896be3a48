import {SECOND_MS} from '../time';

/** An interval of this many periods has lost a sample; a shorter one is jitter. */
const MIN_GAP_PERIODS = 1.6;

export interface SampleGrid {
  sampleRateHz: number;
  /** The index of each sample on a uniform grid; lost samples leave gaps. */
  gridIndexes: Int32Array;
  gridLength: number;
}

/** Returns the mean of the intervals in which no sample was lost. */
function estimatePeriodMs(timestampsMs: Float64Array, meanIntervalMs: number) {
  let sumMs = 0;
  let intervalCount = 0;
  for (let index = timestampsMs.length - 1; index > 0; index--) {
    const intervalMs = timestampsMs[index] - timestampsMs[index - 1];
    if (intervalMs < MIN_GAP_PERIODS * meanIntervalMs) {
      sumMs += intervalMs;
      intervalCount += 1;
    }
  }
  return sumMs / intervalCount;
}

/**
 * Measures the rate of a sensor, which need not be the requested one, from two
 * or more increasing timestamps.
 */
export function measureSampleGrid(timestampsMs: Float64Array): SampleGrid {
  const lastIndex = timestampsMs.length - 1;
  const durationMs = timestampsMs[lastIndex] - timestampsMs[0];
  const periodMs = estimatePeriodMs(timestampsMs, durationMs / lastIndex);
  const gridIndexes = new Int32Array(lastIndex + 1);
  let gridIndex = 0;
  for (let index = 1; index <= lastIndex; index++) {
    const periods = (timestampsMs[index] - timestampsMs[index - 1]) / periodMs;
    gridIndex += periods < MIN_GAP_PERIODS ? 1 : Math.round(periods);
    gridIndexes[index] = gridIndex;
  }
  return {
    sampleRateHz: (gridIndex * SECOND_MS) / durationMs,
    gridIndexes,
    gridLength: gridIndex + 1,
  };
}
