import {convertSamples} from '../../../src/native/sensorSamples';
import {setPlatform} from '../../helpers/nativeModules';

it.each([
  ['android', 'accelerometer', [1, -2, 9.81], [1, -2, 9.81]],
  ['android', 'gyroscope', [0.1, 0.2, -0.3], [0.1, 0.2, -0.3]],
  ['android', 'magnetometer', [5, 19, -45], [5, 19, -45]],
  ['android', 'barometer', [995, 0, 0], [995]],
  ['android', 'light', [320, 7, 9], [320]],
  ['ios', 'accelerometer', [1, -2, -1], [-9.80665, 19.6133, 9.80665]],
  ['ios', 'gyroscope', [0.1, 0.2, -0.3], [0.1, 0.2, -0.3]],
  ['ios', 'magnetometer', [5, 19, -45], [5, 19, -45]],
  ['ios', 'barometer', [99.5, 0, 0], [995]],
  ['ios', 'proximity', [1, 0, 0], [1]],
  ['ios', 'proximity', [0, 0, 0], [0]],
] as const)(
  'converts the %s %s from %j to %j',
  (platform, kind, axes, expected) => {
    setPlatform(platform);

    expect(convertSamples(kind, [0, ...axes, 0])[0].values).toEqual(expected);
  },
);

it.each([
  [0, 5, 1],
  [5, 5, 0],
  [1, 1, 0],
  [3, 100, 1],
  [8, 100, 0],
])(
  'converts an Android proximity of %d cm in a range of %d cm to %d',
  (distanceCm, rangeCm, expected) => {
    setPlatform('android');

    const [reading] = convertSamples('proximity', [
      0,
      distanceCm,
      rangeCm,
      0,
      0,
    ]);

    expect(reading.values).toEqual([expected]);
  },
);

it.each([
  ['android', 12_500_000_000],
  ['ios', 12.5],
] as const)(
  'converts the %s timestamp %d to 12,500 ms',
  (platform, timestamp) => {
    setPlatform(platform);

    const [reading] = convertSamples('gyroscope', [timestamp, 0, 0, 0, 0]);

    expect(reading.timestampMs).toBe(12_500);
  },
);

it.each([
  ['android', 'magnetometer', -1, 0],
  ['android', 'magnetometer', 3, 3],
  ['android', 'accelerometer', 3, null],
  ['ios', 'magnetometer', -1, 0],
  ['ios', 'magnetometer', 2, 3],
  ['ios', 'barometer', 0, null],
] as const)(
  'converts the %s %s accuracy %d to %p',
  (platform, kind, accuracy, expected) => {
    setPlatform(platform);

    expect(convertSamples(kind, [0, 1, 2, 3, accuracy])[0].accuracy).toBe(
      expected,
    );
  },
);

it('splits a batch into readings, oldest first', () => {
  setPlatform('android');

  expect(
    convertSamples('magnetometer', [5e6, 1, 2, 3, 2, 10e6, 4, 5, 6, 3]),
  ).toEqual([
    {timestampMs: 5, values: [1, 2, 3], accuracy: 2},
    {timestampMs: 10, values: [4, 5, 6], accuracy: 3},
  ]);
});
