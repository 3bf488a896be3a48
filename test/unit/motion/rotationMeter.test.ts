import fc from 'fast-check';
import {createRotationMeter} from '../../../src/domain/motion/rotationMeter';

const QUARTER_TURN_RAD = Math.PI / 2;

/** Each sample is a timestamp and the rate about the Z axis. */
function measureRotation(samples: [timestampMs: number, radPerS: number][]) {
  const meter = createRotationMeter();
  meter.addReadings(
    samples.map(([timestampMs, radPerS]) => ({
      values: [0, 0, radPerS],
      timestampMs,
      accuracy: null,
    })),
  );
  return meter.getReading();
}

it('gives the speed of a turntable in three units', () => {
  expect(measureRotation([[0, -3.4907]])).toMatchObject({
    speedDegPerS: expect.closeTo(200),
    speedRadPerS: expect.closeTo(3.49),
    speedRpm: expect.closeTo(33.33),
  });
});

it('reads a zero vector as a phone at rest', () => {
  expect(measureRotation([[0, 0]]).speedDegPerS).toBe(0);
});

it('integrates a uniform acceleration exactly, at any sample times', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({min: 1, max: 999})), innerTimesMs => {
      const timesMs = [0, ...innerTimesMs.sort((a, b) => a - b), 1000];

      const {anglesDeg} = measureRotation(
        timesMs.map(timeMs => [timeMs, (Math.PI * timeMs) / 1000]),
      );

      expect(anglesDeg).toEqual([0, 0, expect.closeTo(90)]);
    }),
  );
});

it('counts beyond one turn, with the sign of the rotation', () => {
  const {anglesDeg} = measureRotation([
    [0, -10 * Math.PI],
    [500, -10 * Math.PI],
  ]);

  expect(anglesDeg[2]).toBeCloseTo(-900);
});

it.each([
  ['a pause', 60_000],
  ['a timestamp that goes back', -60_000],
])('adds no angle for %s', (_, timestampMs) => {
  const {anglesDeg} = measureRotation([
    [0, QUARTER_TURN_RAD],
    [500, QUARTER_TURN_RAD],
    [timestampMs, QUARTER_TURN_RAD],
  ]);

  expect(anglesDeg[2]).toBeCloseTo(45);
});
