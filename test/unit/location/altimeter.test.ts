import {createAltimeter} from '../../../src/domain/location/altimeter';
import {createFix} from '../../helpers/locationFixes';
import {createReadings} from '../../helpers/sensorReadings';

let altimeter: ReturnType<typeof createAltimeter>;

beforeEach(() => {
  altimeter = createAltimeter();
});

const addPressure = (pressureHpa: number, nowMs = 0) =>
  altimeter.addPressureReadings(createReadings([pressureHpa]), nowMs);
const addFix = (changes = {}, nowMs = 0) =>
  altimeter.addFix(createFix({timestampMs: nowMs, ...changes}), nowMs);
const getAltitudeM = () => Math.round(altimeter.getReading().altitudeM);

it('calibrates from a fix that arrived before the first pressure', () => {
  addFix({altitudeM: 30});
  addPressure(995, 500);

  expect(getAltitudeM()).toBe(30);
});

it.each([
  ['is older than 30 s', {timestampMs: -30_001}],
  ['has no altitude', {altitudeM: null, altitudeAccuracyM: null}],
  ['has an unknown vertical accuracy', {altitudeAccuracyM: null}],
  ['has a vertical accuracy of 50 m', {altitudeAccuracyM: 50}],
  ['is above the formula’s range', {altitudeM: 50_000}],
])('does not calibrate from a fix that %s', (_, changes) => {
  addPressure(995);
  addFix(changes);

  expect(altimeter.getReading().isCalibrated).toBe(false);
  expect(getAltitudeM()).toBe(153);
});

it('weights fixes by their accuracy', () => {
  addPressure(995);
  addFix({altitudeM: 30, altitudeAccuracyM: 5});
  addFix({altitudeM: 50, altitudeAccuracyM: 10});

  expect(getAltitudeM()).toBe(34);
});

it('follows GPS after the weather has had a day to change', () => {
  const dayMs = 86_400_000;
  addPressure(995);
  addFix({altitudeM: 30});
  addPressure(992, dayMs);
  addFix({altitudeM: 30}, dayMs);

  expect(getAltitudeM()).toBe(30);
});

it('does not pair a new fix with the pressure from before a pause', () => {
  addPressure(995);
  addFix({altitudeM: 900}, 600_000);
  addPressure(900, 600_500);

  expect(getAltitudeM()).toBe(900);
});

it.each([NaN, 0, -5])('ignores a pressure of %p', pressureHpa => {
  addPressure(995);
  addPressure(pressureHpa);

  expect(getAltitudeM()).toBe(153);
});
