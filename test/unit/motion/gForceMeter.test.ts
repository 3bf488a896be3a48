import {createGForceMeter} from '../../../src/domain/motion/gForceMeter';
import {GRAVITY_MPS2} from '../../helpers/motionSignals';

function createMeterWithForces(forcesG: number[]) {
  const meter = createGForceMeter();
  meter.addReadings(
    forcesG.map((forceG, index) => ({
      values: [0.6 * forceG * GRAVITY_MPS2, 0, -0.8 * forceG * GRAVITY_MPS2],
      timestampMs: 5 * index,
      accuracy: null,
    })),
  );
  return meter;
}

it('has no reading before the first valid sample', () => {
  expect(createMeterWithForces([NaN, 0]).getReading()).toBeNull();
});

it('takes its statistics from the magnitude of every sample', () => {
  expect(createMeterWithForces([1, 0.5, 3.5, 1]).getReading()).toMatchObject({
    currentG: expect.closeTo(1),
    currentMps2: expect.closeTo(9.81),
    minG: expect.closeTo(0.5),
    averageG: expect.closeTo(1.5),
    peakG: expect.closeTo(3.5),
  });
});

it('restarts its statistics from the current force', () => {
  const meter = createMeterWithForces([0.1, 5, 1.2]);

  meter.resetStatistics();

  expect(meter.getReading()).toMatchObject({
    minG: expect.closeTo(1.2),
    averageG: expect.closeTo(1.2),
    peakG: expect.closeTo(1.2),
  });
});

it.each([
  [0.2, 2],
  [1.9, 2],
  [2.1, 4],
  [8.1, 16],
])('scales the dial for a peak of %d g to %d g', (peakG, expectedG) => {
  expect(createMeterWithForces([peakG]).getReading().fullScaleG).toBe(
    expectedG,
  );
});
