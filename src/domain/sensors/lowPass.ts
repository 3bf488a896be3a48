import type {SensorReading} from '../../ports/SensorPort';
import {SECOND_MS} from '../time';
import {
  addVectors,
  computeMagnitude,
  scaleVector,
  type Vector3,
} from './vector';
import {createSampleParser, type VectorSample} from './vectorSamples';

/** The sample rate at which a filter's `alpha` applies unchanged. */
export const LOW_PASS_RATE_HZ = 50;
const NOMINAL_INTERVAL_MS = SECOND_MS / LOW_PASS_RATE_HZ;

export interface LowPassOutput {
  vector: Vector3;
  /** Filtered by itself, because `vector` shortens while the phone turns. */
  magnitude: number;
}

/**
 * One step of the filter. The weight follows the sample's interval, so the
 * response time is the same at any rate.
 */
export function applyLowPass(
  output: LowPassOutput | null,
  {vector, intervalMs}: VectorSample,
  alpha: number,
): LowPassOutput {
  const magnitude = computeMagnitude(vector);
  if (output === null || intervalMs === null) {
    return {vector, magnitude};
  }
  const decay = (1 - alpha) ** (intervalMs / NOMINAL_INTERVAL_MS);
  return {
    vector: addVectors(
      scaleVector(output.vector, decay),
      scaleVector(vector, 1 - decay),
    ),
    magnitude: output.magnitude * decay + magnitude * (1 - decay),
  };
}

/** Smooths the valid readings of one vector stream exponentially. */
export function createLowPassFilter(alpha: number) {
  const parseSamples = createSampleParser();
  let output: LowPassOutput | null = null;

  return {
    addReadings(readings: readonly SensorReading[]) {
      for (const sample of parseSamples(readings)) {
        output = applyLowPass(output, sample, alpha);
      }
    },
    /** Returns null until the first valid reading. */
    getOutput: () => output,
  };
}
