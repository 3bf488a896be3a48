import type {Vector3} from '../sensors/vector';

/** Views of a buffer, valid until its next sample. */
export interface SampleWindow {
  timestampsMs: Float64Array;
  /** The x, y and z values. */
  series: readonly Float64Array[];
}

/** Holds the latest `capacity` samples, whose timestamps must increase. */
export function createSampleBuffer(capacity: number) {
  // Twice the capacity keeps a window contiguous, with one copy per `capacity` samples.
  const columns = Array.from({length: 4}, () => new Float64Array(2 * capacity));
  const [timestampsMs, ...series] = columns;
  let endIndex = 0;

  return {
    addSample(vector: Vector3, timestampMs: number) {
      if (endIndex === 2 * capacity) {
        columns.forEach(column => column.copyWithin(0, capacity));
        endIndex = capacity;
      }
      timestampsMs[endIndex] = timestampMs;
      series[0][endIndex] = vector[0];
      series[1][endIndex] = vector[1];
      series[2][endIndex] = vector[2];
      endIndex += 1;
    },

    getWindow(durationMs: number): SampleWindow {
      const startMs = timestampsMs[endIndex - 1] - durationMs;
      const oldestIndex = Math.max(0, endIndex - capacity);
      let startIndex = endIndex;
      while (
        startIndex > oldestIndex &&
        timestampsMs[startIndex - 1] >= startMs
      ) {
        startIndex -= 1;
      }
      return {
        timestampsMs: timestampsMs.subarray(startIndex, endIndex),
        series: series.map(values => values.subarray(startIndex, endIndex)),
      };
    },

    clearSamples() {
      endIndex = 0;
    },
  };
}
