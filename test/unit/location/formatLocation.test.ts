import {
  formatFixAge,
  formatSharedLocation,
} from '../../../src/domain/location/formatLocation';
import {createFix} from '../../helpers/locationFixes';

it.each([
  [31_000, '31 s ago'],
  [60_000, '1 min ago'],
  [3_599_000, '59 min ago'],
  [7_300_000, '2 h ago'],
])('formats an age of %i ms as %s', (ageMs, expected) => {
  expect(formatFixAge(ageMs)).toBe(expected);
});

it('shares lengths in the chosen unit', () => {
  expect(formatSharedLocation(createFix(), 'ft')).toContain(
    'Accuracy: within 13 ft\nAltitude: 98 ft',
  );
});

it('omits an unknown altitude from the shared text', () => {
  expect(formatSharedLocation(createFix({altitudeM: null}), 'm')).not.toContain(
    'Altitude',
  );
});
