import {computeEarthField} from '../../../src/domain/compass/earthField';
import {createFix} from '../../helpers/locationFixes';

const computeFieldInYear = (year: number) =>
  computeEarthField(createFix({timestampMs: Date.UTC(year, 0)}));

afterEach(() => jest.restoreAllMocks());

// Rows of the WMM2025 test values by NOAA NCEI and the British Geological Survey.
it.each([
  [2025, 28, 89, -121, -99.77, 56.21],
  [2025, 18, 0, 21, 1.29, 32.59],
  [2026, 74, -57, 3, -22.51, 27.61],
  [2027, 37, -66, -5, -17.22, 33.36],
  [2029, 95, -60, -59, 8.58, 31.69],
])(
  'matches NOAA in %i at %i km, %i°, %i°',
  (year, altitudeKm, latitudeDeg, longitudeDeg, expectedDeg, expectedUT) => {
    const field = computeEarthField({
      latitudeDeg,
      longitudeDeg,
      altitudeM: altitudeKm * 1000,
      timestampMs: Date.UTC(year, 0),
    });

    expect(field.declinationDeg).toBeCloseTo(expectedDeg);
    expect(field.magnitudeUT).toBeCloseTo(expectedUT, 1);
  },
);

it('uses the start of the model for a clock that was reset to 1970', () => {
  expect(computeFieldInYear(1970)).toEqual(computeFieldInYear(2025));
});

it('extrapolates the model until 2035 and no further', () => {
  // magvar warns once about a date outside its model.
  jest.spyOn(console, 'warn').mockImplementation();

  expect(computeFieldInYear(2034)).not.toEqual(computeFieldInYear(2035));
  expect(computeFieldInYear(2099)).toEqual(computeFieldInYear(2035));
});
