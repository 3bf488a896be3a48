import {createSampleParser} from '../../../src/domain/sensors/vectorSamples';

const createReading = (timestampMs: number, values = [0, 0, 1]) => ({
  values,
  timestampMs,
  accuracy: null,
});

function parseIntervalsMs(timestampsMs: number[]) {
  const parseSamples = createSampleParser();
  return timestampsMs
    .flatMap(timestampMs => parseSamples([createReading(timestampMs)]))
    .map(({intervalMs}) => intervalMs);
}

it.each([
  ['NaN', createReading(0, [NaN, 0, 1])],
  ['an infinite value', createReading(0, [0, Infinity, 1])],
  ['a missing axis', createReading(0, [1, 1])],
  ['a zero vector', createReading(0, [0, 0, 0])],
  ['a NaN timestamp', createReading(NaN)],
])('drops a reading with %s', (_, reading) => {
  expect(createSampleParser()([reading])).toEqual([]);
});

it('keeps a zero vector when isZeroValid is set', () => {
  const parseSamples = createSampleParser({isZeroValid: true});

  expect(parseSamples([createReading(0, [0, 0, 0])])).toHaveLength(1);
});

it('measures intervals across batches', () => {
  expect(parseIntervalsMs([100, 120, 150])).toEqual([null, 20, 30]);
});

it('gives no interval across a gap in the stream', () => {
  expect(parseIntervalsMs([100, 5000, 5020])).toEqual([null, null, 20]);
});

it('drops a timestamp that goes back and continues from the next one', () => {
  expect(parseIntervalsMs([900, 920, 10, 30, 50])).toEqual([
    null,
    20,
    null,
    20,
  ]);
});
