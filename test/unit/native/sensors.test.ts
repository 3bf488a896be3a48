import {createSensors} from '../../../src/native/sensors';
import {createNativeEvent, setPlatform} from '../../helpers/nativeModules';

const SAMPLES = [2e6, 320, 0, 0, 0];

function createListener() {
  return {onReadings: jest.fn(), onError: jest.fn()};
}

function setUpSensors() {
  const native = {
    isAvailable: (kind: string) => kind === 'light',
    startStream: jest.fn(),
    stopStream: jest.fn(),
    onBatch: createNativeEvent(),
    onFailure: createNativeEvent(),
  };
  return {native, sensors: createSensors(native), listener: createListener()};
}

beforeEach(() => setPlatform('android'));

it('reports the availability of each kind', () => {
  const {sensors} = setUpSensors();

  expect(sensors.isAvailable('light')).toBe(true);
  expect(sensors.isAvailable('barometer')).toBe(false);
});

it.each([
  ['android', false],
  ['ios', true],
] as const)('sets proximityBlanksScreen on %s to %p', (platform, expected) => {
  setPlatform(platform);

  expect(setUpSensors().sensors.proximityBlanksScreen).toBe(expected);
});

it.each([
  [50, 20],
  [200, 5],
  [1000, 5],
])('requests %d Hz as a period of %d ms', (rateHz, expectedPeriodMs) => {
  const {native, sensors, listener} = setUpSensors();

  sensors.start('gyroscope', rateHz, listener);

  expect(native.startStream).toHaveBeenCalledWith(
    1,
    'gyroscope',
    expectedPeriodMs,
    16,
  );
});

it('delivers a batch only to the listener of its stream', () => {
  const {native, sensors, listener} = setUpSensors();
  const otherListener = createListener();
  sensors.start('light', 5, listener);
  sensors.start('barometer', 5, otherListener);

  native.onBatch.emit({streamId: 1, samples: SAMPLES});

  expect(listener.onReadings).toHaveBeenCalledWith([
    {timestampMs: 2, values: [320], accuracy: null},
  ]);
  expect(otherListener.onReadings).not.toHaveBeenCalled();
});

it('reports a native failure', () => {
  const {native, sensors, listener} = setUpSensors();
  sensors.start('barometer', 5, listener);

  native.onFailure.emit({streamId: 1});

  expect(listener.onError).toHaveBeenCalledTimes(1);
});

it('stops the native stream on unsubscribe', () => {
  const {native, sensors, listener} = setUpSensors();
  const unsubscribe = sensors.start('light', 5, listener);

  unsubscribe();

  expect(native.stopStream.mock.calls).toEqual([[1]]);
});

it("drops a stopped stream's events after a restart of its kind", () => {
  const {native, sensors, listener} = setUpSensors();
  const unsubscribe = sensors.start('light', 5, listener);
  unsubscribe();
  sensors.start('light', 10, listener);

  native.onBatch.emit({streamId: 1, samples: SAMPLES});
  native.onFailure.emit({streamId: 1});

  expect(listener.onReadings).not.toHaveBeenCalled();
  expect(listener.onError).not.toHaveBeenCalled();
});

it('rejects a second stream of one kind', () => {
  const {sensors, listener} = setUpSensors();
  sensors.start('light', 5, listener);

  expect(() => sensors.start('light', 5, listener)).toThrow(
    'A stream of kind light is already running',
  );
});
