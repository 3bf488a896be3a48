import {createCompass} from '../../../src/domain/compass/compass';
import {DELIVERY_ORDERS, replayCompass} from '../../helpers/compassReplay';
import {createPoseValues, createTurnStreams} from '../../helpers/poses';
import {createReadings} from '../../helpers/sensorReadings';

// Each turn ends at 180°. At 90°/s the plain filter lags by
// 1.8° × 0.85 / 0.15 ≈ 10°, so it reads 170°.

function measureFinalHeadingDeg(...replay: Parameters<typeof replayCompass>) {
  return replayCompass(...replay).at(-1);
}

describe.each(DELIVERY_ORDERS)('delivered as %s, %s, %s', (...order) => {
  it.each([1, 2, 5, 10])('does not lag with batches of %i', batchLength => {
    const streams = createTurnStreams();

    expect(measureFinalHeadingDeg(streams, {batchLength, order})).toBeCloseTo(
      180,
      0,
    );
  });

  it.each([25, 200])('does not lag with a gyroscope at %i Hz', rateHz => {
    const {gyroscope} = createTurnStreams(rateHz);
    const streams = {...createTurnStreams(), gyroscope};

    expect(measureFinalHeadingDeg(streams, {order})).toBeCloseTo(180, 0);
  });
});

it('lags by 10° without a gyroscope', () => {
  const streams = {...createTurnStreams(), gyroscope: []};

  expect(measureFinalHeadingDeg(streams)).toBeCloseTo(170, 0);
});

it('returns to the plain filter after the gyroscope stops', () => {
  const streams = createTurnStreams();
  streams.gyroscope = streams.gyroscope.slice(0, 50);

  expect(measureFinalHeadingDeg(streams)).toBeCloseTo(170, 0);
});

it('advances with every sample while it waits for a stopped gyroscope', () => {
  const streams = createTurnStreams();
  streams.gyroscope = streams.gyroscope.slice(0, 50);

  expect(new Set(replayCompass(streams)).size).toBe(100);
});

it.each([-60_000, 60_000])(
  'ignores a gyroscope whose clock is offset by %i ms',
  offsetMs => {
    const streams = createTurnStreams();
    const compass = createCompass();

    compass.addGyroscopeReadings(
      createReadings([1, 2, 3], {startMs: offsetMs}),
    );
    compass.addAccelerometerReadings(streams.accelerometer);
    compass.addMagnetometerReadings(streams.magnetometer);

    expect(compass.getReading().magneticHeadingDeg).toBeCloseTo(170, 0);
  },
);

it.each([
  ['NaN', {values: [NaN, 0, 0]}],
  ['a timestamp that goes back', {timestampMs: 0}],
])('recovers from a gyroscope reading with %s', (_, invalidFields) => {
  const streams = createTurnStreams();
  Object.assign(streams.gyroscope[50], invalidFields);

  expect(measureFinalHeadingDeg(streams)).toBeCloseTo(180, 0);
});

it('does not accumulate a gyroscope bias of 1°/s over a minute', () => {
  const {accelerometer, magnetometer} = createPoseValues({headingDeg: 90});
  const options = {durationMs: 60_000};

  const headingDeg = measureFinalHeadingDeg({
    accelerometer: createReadings(accelerometer, options),
    gyroscope: createReadings([0, 0, -Math.PI / 180], options),
    magnetometer: createReadings(magnetometer, options),
  });

  // 0.02° a sample × 0.85 / 0.15
  expect(headingDeg).toBeCloseTo(90.113);
});
