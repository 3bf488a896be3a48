import fc from 'fast-check';
import {
  computeHeadingDeg,
  computeTilt,
} from '../../../src/domain/sensors/orientation';
import {createPoseValues} from '../../helpers/poses';

const poseArbitrary = fc.record({
  headingDeg: fc.integer({min: 0, max: 3599}).map(tenths => tenths / 10),
  pitchDeg: fc.integer({min: -60, max: 60}),
  rollDeg: fc.integer({min: -60, max: 60}),
});

it.each([
  [[0, 20, -40], 0],
  [[-20, 0, -40], 90],
  [[0, -20, -40], 180],
  [[20, 20, 40], 315],
])('reads the field %j on a flat phone as %i°', (fieldUT, expectedDeg) => {
  expect(computeHeadingDeg([0, 0, 9.81], fieldUT)).toBeCloseTo(expectedDeg);
});

it('recovers any heading within 0.5° at pitch and roll within ±60°', () => {
  fc.assert(
    fc.property(poseArbitrary, pose => {
      const {accelerometer, magnetometer} = createPoseValues(pose);
      const errorDeg = Math.abs(
        computeHeadingDeg(accelerometer, magnetometer) - pose.headingDeg,
      );

      expect(Math.min(errorDeg, 360 - errorDeg)).toBeLessThan(0.5);
    }),
    {numRuns: 500},
  );
});

it('recovers any pitch and roll within ±60°', () => {
  fc.assert(
    fc.property(poseArbitrary, pose => {
      const tilt = computeTilt(createPoseValues(pose).accelerometer);

      expect(tilt.pitchDeg).toBeCloseTo(pose.pitchDeg);
      expect(tilt.rollDeg).toBeCloseTo(pose.rollDeg);
    }),
  );
});

it.each([
  ['the top edge raised', [0, 1, 1], -45, 0],
  ['the right edge lowered', [-1, 0, 1], 0, 45],
])(
  'uses the signs of Android with %s',
  (_, gravity, expectedPitchDeg, expectedRollDeg) => {
    const {pitchDeg, rollDeg} = computeTilt(gravity);

    expect(pitchDeg).toBeCloseTo(expectedPitchDeg);
    expect(rollDeg).toBeCloseTo(expectedRollDeg);
  },
);

it.each([-70, -90, -100])(
  'keeps the heading of a phone raised to a pitch of %i°',
  pitchDeg => {
    const {accelerometer, magnetometer} = createPoseValues({
      headingDeg: 120,
      pitchDeg,
    });

    expect(computeHeadingDeg(accelerometer, magnetometer)).toBeCloseTo(120);
  },
);

it('has no heading in a vertical field', () => {
  expect(computeHeadingDeg([0, 0, 9.81], [0, 0, -55])).toBeNull();
});
