import {
  convertToDegrees,
  convertToRadians,
  FULL_TURN_DEG,
} from '../math/angles';
import {
  addVectors,
  computeMagnitude,
  scaleVector,
  type Vector3,
} from '../sensors/vector';
import {createSampleParser} from '../sensors/vectorSamples';
import {SECOND_MS} from '../time';
import {createAxisHistory, type AxisTrace} from './axisHistory';
import type {MotionMeter} from './MotionMeter';
import {convertToRpm} from './rpm';

const DEGREES_PER_RADIAN = convertToDegrees(1);

export interface RotationReading {
  speedDegPerS: number;
  speedRadPerS: number;
  speedRpm: number;
  /** The angle turned about each device axis, positive anticlockwise. */
  anglesDeg: Vector3;
  /** In degrees a second. */
  trace: AxisTrace;
}

export function createRotationMeter(): MotionMeter<RotationReading> {
  const parseSamples = createSampleParser({isZeroValid: true});
  const history = createAxisHistory();
  let velocityDegPerS: Vector3 = [0, 0, 0];
  let anglesDeg: Vector3 = [0, 0, 0];

  return {
    addReadings(readings) {
      for (const {vector, intervalMs} of parseSamples(readings)) {
        const previousDegPerS = velocityDegPerS;
        velocityDegPerS = scaleVector(vector, DEGREES_PER_RADIAN);
        history.addSample(velocityDegPerS, intervalMs);
        // The trapezoidal rule. Rotation during an interruption is unknown.
        const stepDeg = scaleVector(
          addVectors(previousDegPerS, velocityDegPerS),
          (intervalMs ?? 0) / SECOND_MS / 2,
        );
        anglesDeg = addVectors(anglesDeg, stepDeg);
      }
    },

    getReading() {
      const trace = history.getTrace();
      const speedDegPerS = computeMagnitude(velocityDegPerS);
      const speedRadPerS = convertToRadians(speedDegPerS);
      const speedRpm = convertToRpm(speedDegPerS / FULL_TURN_DEG);
      return trace && {speedDegPerS, speedRadPerS, speedRpm, anglesDeg, trace};
    },

    resetStatistics() {
      anglesDeg = [0, 0, 0];
    },
  };
}
