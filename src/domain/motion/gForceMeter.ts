import {
  computeMagnitude,
  scaleVector,
  STANDARD_GRAVITY_MPS2,
} from '../sensors/vector';
import {createSampleParser} from '../sensors/vectorSamples';
import {createAxisHistory, type AxisTrace} from './axisHistory';
import type {MotionMeter} from './MotionMeter';

const MIN_FULL_SCALE_G = 2;

/** Every value includes gravity, so a phone at rest reads 1 g. */
export interface GForceReading {
  currentG: number;
  currentMps2: number;
  minG: number;
  averageG: number;
  peakG: number;
  /** The end of the dial: the smallest power of two that covers `peakG`. */
  fullScaleG: number;
  trace: AxisTrace;
}

function computeFullScaleG(peakG: number): number {
  return Math.max(MIN_FULL_SCALE_G, 2 ** Math.ceil(Math.log2(peakG)));
}

export function createGForceMeter(): MotionMeter<GForceReading> {
  const parseSamples = createSampleParser();
  const history = createAxisHistory();
  let currentG = 0;
  let minG = Infinity;
  let peakG = 0;
  let sumG = 0;
  let sampleCount = 0;

  return {
    addReadings(readings) {
      for (const {vector, intervalMs} of parseSamples(readings)) {
        const vectorG = scaleVector(vector, 1 / STANDARD_GRAVITY_MPS2);
        history.addSample(vectorG, intervalMs);
        currentG = computeMagnitude(vectorG);
        minG = Math.min(minG, currentG);
        peakG = Math.max(peakG, currentG);
        sumG += currentG;
        sampleCount += 1;
      }
    },

    getReading() {
      const trace = history.getTrace();
      return (
        trace && {
          currentG,
          currentMps2: currentG * STANDARD_GRAVITY_MPS2,
          minG,
          averageG: sumG / sampleCount,
          peakG,
          fullScaleG: computeFullScaleG(peakG),
          trace,
        }
      );
    },

    resetStatistics() {
      minG = currentG;
      peakG = currentG;
      sumG = currentG;
      sampleCount = 1;
    },
  };
}
