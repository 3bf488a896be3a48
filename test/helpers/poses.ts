import {rotateToDevice, type Pose} from '../../dev/simulation/pose';
import type {CompassStreams} from './compassReplay';
import {createReadings} from './sensorReadings';

/** Returns what a phone at rest reads in a field that dips 53° below north. */
export function createPoseValues(angles: Partial<Pose> = {}, fieldUT = 50) {
  const pose = {headingDeg: 0, pitchDeg: 0, rollDeg: 0, ...angles};
  return {
    accelerometer: rotateToDevice([0, 0, 9.81], pose),
    magnetometer: rotateToDevice([0, 0.6 * fieldUT, -0.8 * fieldUT], pose),
  };
}

/** Returns the readings of a tilted phone that turns from 0° to 180° at 90°/s. */
export function createTurnStreams(rateHz = 50): CompassStreams {
  const tilt = {pitchDeg: -30, rollDeg: 20};
  const gyroscope = createReadings(
    rotateToDevice([0, 0, -Math.PI / 2], {headingDeg: 0, ...tilt}),
    {startMs: 1000 / rateHz, rateHz},
  );
  const createStream = (kind: 'accelerometer' | 'magnetometer') =>
    gyroscope.map(reading => {
      const headingDeg = (90 * reading.timestampMs) / 1000;
      return {
        ...reading,
        values: createPoseValues({headingDeg, ...tilt})[kind],
      };
    });
  return {
    accelerometer: createStream('accelerometer'),
    gyroscope,
    magnetometer: createStream('magnetometer'),
  };
}
