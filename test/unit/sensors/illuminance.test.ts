import {describeIlluminance} from '../../../src/domain/sensors/illuminance';

it.each([
  [0, 'Dark'],
  [50, 'Dim'],
  [500, 'Indoor light'],
  [10_000, 'Daylight'],
  [100_000, 'Direct sunlight'],
])('describes %d lux as "%s"', (illuminanceLux, expectedDescription) => {
  expect(describeIlluminance(illuminanceLux)).toBe(expectedDescription);
});
