import type {SensorReading} from '../../ports/SensorPort';
import {applyLowPass, type LowPassOutput} from '../sensors/lowPass';
import {createSampleParser, type VectorSample} from '../sensors/vectorSamples';
import type {GyroscopeHistory} from './gyroscopeHistory';

/**
 * A low-pass filter for a world-fixed vector. Its state is rotated by `gyroscope`
 * between samples, so it does not lag during a turn. Without gyroscope samples
 * its output equals that of `createLowPassFilter`.
 */
export function createCompensatedLowPassFilter(
  alpha: number,
  gyroscope: GyroscopeHistory,
) {
  const parseSamples = createSampleParser();
  let committedOutput: LowPassOutput | null = null;
  /** Samples that arrived before the gyroscope's batch for the same time. */
  const pendingSamples: VectorSample[] = [];

  function applySample(output: LowPassOutput | null, sample: VectorSample) {
    const endMs = sample.timestampMs;
    const startMs = endMs - (sample.intervalMs ?? 0);
    const rotatedOutput = output && {
      vector: gyroscope.rotateVector(output.vector, startMs, endMs),
      magnitude: output.magnitude,
    };
    return applyLowPass(rotatedOutput, sample, alpha);
  }

  return {
    addReadings(readings: readonly SensorReading[]) {
      pendingSamples.push(...parseSamples(readings));
      const lastReadyIndex = pendingSamples
        .map(({timestampMs}) => gyroscope.isPending(timestampMs))
        .lastIndexOf(false);
      const readySamples = pendingSamples.splice(0, lastReadyIndex + 1);
      committedOutput = readySamples.reduce(applySample, committedOutput);
    },
    /** Includes the pending samples. Returns null until the first valid reading. */
    getOutput: () => pendingSamples.reduce(applySample, committedOutput),
  };
}
