import {createMetalDetector} from '../../../src/domain/metal/metalDetector';
import {createReadings} from '../../helpers/sensorReadings';

/** Holds each field for two seconds against a baseline of 300 µT and a threshold of 5. */
function measureFields(fieldsUT: number[]) {
  const detector = createMetalDetector();
  return fieldsUT.map((fieldUT, index) => {
    let alertCount = 0;
    for (const reading of createReadings([0, 0, fieldUT], {
      startMs: index * 2000,
    })) {
      detector.addReadings([reading], {baselineUT: 300, thresholdUT: 5});
      alertCount += Number(detector.consumeAlert(reading.timestampMs));
    }
    return {...detector.getReading(), alertCount};
  });
}

const measureStatuses = (fieldsUT: number[]) =>
  measureFields(fieldsUT).map(({status}) => status);

it('keeps a detection until the difference is below 80% of the threshold', () => {
  expect(measureStatuses([304.5, 305.5, 304.5, 303.5])).toEqual([
    'clear',
    'detected',
    'detected',
    'clear',
  ]);
});

it('trusts the baseline only after the field has matched it', () => {
  expect(measureStatuses([340, 320, 301, 320])).toEqual([
    'staleBaseline',
    'staleBaseline',
    'clear',
    'detected',
  ]);
});

it.each([
  [302, 0],
  [305.5, 3],
  [900, 10],
])('at %p µT alerts %i times in two seconds', (fieldUT, expectedCount) => {
  expect(measureFields([300, fieldUT])[1].alertCount).toBe(expectedCount);
});

it.each([
  [300, 0],
  [305, 0.5],
  [285, 0.75],
])('gives %i µT a strength of %p', (fieldUT, expectedStrength) => {
  expect(measureFields([300, fieldUT])[1].strength).toBeCloseTo(
    expectedStrength,
  );
});
