import {createCompass} from '../../../src/domain/compass/compass';
import {resolveHeading} from '../../../src/domain/compass/heading';
import {createPoseValues} from '../../helpers/poses';
import {createReadings} from '../../helpers/sensorReadings';

/** Holds each field for two seconds, and returns the quality after each. */
function measureQualities(
  fieldsUT: number[],
  {accuracy = 3, expectedFieldUT = undefined} = {},
) {
  const compass = createCompass();
  compass.addAccelerometerReadings(createReadings([0, 0, 9.81]));
  return fieldsUT.map((fieldUT, index) => {
    const {magnetometer} = createPoseValues({}, fieldUT);
    compass.addMagnetometerReadings(
      createReadings(magnetometer, {startMs: index * 2000, accuracy}),
      expectedFieldUT,
    );
    return compass.getReading().fieldQuality;
  });
}

describe('field quality', () => {
  it.each([
    [23, 3, 'good'],
    [66, 2, 'good'],
    [48, null, 'good'],
    [10, 3, 'disturbed'],
    [140, 3, 'disturbed'],
    [48, 1, 'uncalibrated'],
    [140, 0, 'uncalibrated'],
    [0, 0, 'uncalibrated'],
  ])('rates %i µT at accuracy %p as %s', (fieldUT, accuracy, expected) => {
    expect(measureQualities([fieldUT], {accuracy})).toEqual([expected]);
  });

  it('rejects a field that is plausible only elsewhere on Earth', () => {
    expect(measureQualities([60], {expectedFieldUT: 30})).toEqual([
      'disturbed',
    ]);
  });

  it('does not alternate at the limit', () => {
    expect(measureQualities([71, 73, 71, 69])).toEqual([
      'good',
      'disturbed',
      'disturbed',
      'good',
    ]);
  });
});

describe('resolveHeading', () => {
  it.each([
    [359.6, null, 0, 'N'],
    [22.4, null, 22, 'N'],
    [22.6, null, 23, 'NE'],
    [355, 13, 8, 'N'],
    [10, -40, 330, 'NW'],
  ])(
    'resolves %p° with declination %p to %i° %s',
    (headingDeg, declinationDeg, roundedDeg, abbreviation) => {
      expect(resolveHeading(headingDeg, declinationDeg)).toMatchObject({
        roundedDeg,
        compassPoint: {abbreviation},
      });
    },
  );

  it('labels a heading with zero declination as true', () => {
    expect(resolveHeading(90, 0).northReference).toBe('true');
  });
});
