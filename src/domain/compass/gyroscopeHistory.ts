import type {SensorReading} from '../../ports/SensorPort';
import {
  addVectors,
  computeCrossProduct,
  scaleVector,
  type Vector3,
} from '../sensors/vector';
import {createSampleParser, type VectorSample} from '../sensors/vectorSamples';
import {SECOND_MS} from '../time';

/** A gyroscope more than this far behind another sensor counts as stopped. */
const MAX_DELAY_MS = 250;
/** Covers a batch that arrives late, followed by one that arrives early. */
const HISTORY_DURATION_MS = 2 * MAX_DELAY_MS;

export type GyroscopeHistory = ReturnType<typeof createGyroscopeHistory>;

/** Keeps the recent angular velocities, for lookup by another sensor's timestamps. */
export function createGyroscopeHistory() {
  const parseSamples = createSampleParser({isZeroValid: true});
  let samples: VectorSample[] = [];

  return {
    addReadings(readings: readonly SensorReading[]) {
      for (const sample of parseSamples(readings)) {
        if (sample.intervalMs === null) {
          samples = [];
        }
        samples.push(sample);
        const minTimestampMs = sample.timestampMs - HISTORY_DURATION_MS;
        while (samples[0].timestampMs < minTimestampMs) {
          samples.shift();
        }
      }
    },

    /** True if the gyroscope is running but has not yet delivered `timestampMs`. */
    isPending(timestampMs: number): boolean {
      const delayMs = timestampMs - (samples.at(-1)?.timestampMs ?? -Infinity);
      return delayMs > 0 && delayMs <= MAX_DELAY_MS;
    },

    /**
     * Converts a world-fixed `vector` from the device axes at `startMs` to those
     * at `endMs`, by integrating dv/dt = v × ω. Time without samples adds no rotation.
     */
    rotateVector(vector: Vector3, startMs: number, endMs: number): Vector3 {
      let rotatedVector = vector;
      for (const {
        vector: angularVelocity,
        timestampMs,
        intervalMs,
      } of samples) {
        const overlapMs =
          Math.min(endMs, timestampMs) -
          Math.max(startMs, timestampMs - (intervalMs ?? 0));
        if (overlapMs > 0) {
          const derivative = computeCrossProduct(
            rotatedVector,
            angularVelocity,
          );
          rotatedVector = addVectors(
            rotatedVector,
            scaleVector(derivative, overlapMs / SECOND_MS),
          );
        }
      }
      return rotatedVector;
    },
  };
}
