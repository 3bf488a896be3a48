import {rotateToDevice, type Pose} from '../../dev/simulation/pose';

/** Returns what a phone at rest reads in a field that dips 53° below north. */
export function createPoseValues(angles: Partial<Pose> = {}, fieldUT = 50) {
  const pose = {headingDeg: 0, pitchDeg: 0, rollDeg: 0, ...angles};
  return {
    accelerometer: rotateToDevice([0, 0, 9.81], pose),
    magnetometer: rotateToDevice([0, 0.6 * fieldUT, -0.8 * fieldUT], pose),
  };
}
