import type {SensorReading} from '../../ports/SensorPort';
import {computeMagnitude, type Vector3} from './vector';

/** A longer interval means that the stream was stopped in between. */
const MAX_INTERVAL_MS = 1000;

export interface VectorSample {
  vector: Vector3;
  timestampMs: number;
  /** Time since the previous sample; null at the start, after a gap or a clock jump. */
  intervalMs: number | null;
}

/**
 * Returns a parser for the batches of one stream. It drops a reading that is not
 * finite, whose timestamp goes back, or that is all zeros unless `isZeroValid`.
 */
export function createSampleParser({isZeroValid = false} = {}) {
  let previousTimestampMs = -Infinity;

  return function parseSamples(
    readings: readonly SensorReading[],
  ): VectorSample[] {
    const samples: VectorSample[] = [];
    for (const {values, timestampMs} of readings) {
      const vector: Vector3 = [values[0], values[1], values[2]];
      const magnitude = computeMagnitude(vector);
      const isValid =
        Number.isFinite(timestampMs) &&
        Number.isFinite(magnitude) &&
        (isZeroValid || magnitude > 0);
      if (!isValid) {
        continue;
      }
      const elapsedMs = timestampMs - previousTimestampMs;
      if (elapsedMs < 0) {
        previousTimestampMs = -Infinity;
        continue;
      }
      previousTimestampMs = timestampMs;
      const intervalMs = elapsedMs > MAX_INTERVAL_MS ? null : elapsedMs;
      samples.push({vector, timestampMs, intervalMs});
    }
    return samples;
  };
}
