import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {createLocation} from '../../../src/native/location';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: {watchPosition: jest.fn(() => 0), clearWatch: jest.fn()},
}));

function startWatch(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = {onFix: jest.fn(), onError: jest.fn()};
  const stopWatch = createLocation().watch(listener);
  const [emitPosition, emitError, options] = jest.mocked(
    Geolocation.watchPosition,
  ).mock.lastCall;

  /** At 0°, 0°, mean sea level is 17 m above the ellipsoid. */
  function receiveFix(changes = {}, timestamp = 1000) {
    const coords = {
      latitude: 0,
      longitude: 0,
      accuracy: 4,
      altitude: 100,
      altitudeAccuracy: 6,
      ...changes,
    };
    emitPosition({coords, timestamp});
    return listener.onFix.mock.lastCall[0];
  }

  return {listener, options, receiveFix, emitError, stopWatch};
}

it('asks the platform’s provider for every fix, without a dialog', () => {
  expect(startWatch('android').options).toMatchObject({
    forceLocationManager: true,
    distanceFilter: 0,
    showLocationDialog: false,
  });
});

it('clears the first watch, whose id is 0', () => {
  startWatch('android').stopWatch();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(0);
});

it('passes an iOS position through', () => {
  expect(
    startWatch('ios').receiveFix({latitude: 51.5, longitude: -0.1}),
  ).toEqual({
    latitudeDeg: 51.5,
    longitudeDeg: -0.1,
    accuracyM: 4,
    altitudeM: 100,
    altitudeAccuracyM: 6,
    timestampMs: 1000,
  });
});

it.each([
  ['android', 100, 6, 83, 6],
  ['android', 0, 6, -17, 6],
  ['android', 0, 0, null, null],
  ['android', 100, undefined, 83, null],
  ['android', 0, undefined, null, null],
  ['ios', 0, 6, 0, 6],
  ['ios', 0, -1, null, null],
])(
  'converts the %s altitude %p ± %p to %p ± %p above sea level',
  (platform, altitude, altitudeAccuracy, altitudeM, altitudeAccuracyM) => {
    const fix = startWatch(platform).receiveFix({altitude, altitudeAccuracy});

    expect(fix).toMatchObject({altitudeM, altitudeAccuracyM});
  },
);

it('never dates a fix in the future', () => {
  jest.setSystemTime(5000);

  expect(startWatch('android').receiveFix({}, 90_000).timestampMs).toBe(5000);
});

it.each([
  ['android', 1, 'Location permission not granted.', 'denied'],
  ['android', 2, 'No location provider available.', 'disabled'],
  ['android', -1, 'Internal error occurred', 'failed'],
  ['ios', 1, '', 'denied'],
  ['ios', 2, 'Location service is turned off', 'disabled'],
])('maps the %s error %i (%s) to %s', (platform, code, message, expected) => {
  const {listener, emitError} = startWatch(platform);

  emitError({code, message});

  expect(listener.onError.mock.calls).toEqual([[expected]]);
});

it('ignores a momentary loss of signal on iOS', () => {
  const {listener, emitError} = startWatch('ios');

  emitError({
    code: 2,
    message: 'Unable to retrieve location due to a network failure',
  });

  expect(listener.onError).not.toHaveBeenCalled();
});
