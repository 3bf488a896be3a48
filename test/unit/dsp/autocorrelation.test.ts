import {
  computeCorrelationAtLag,
  createAutocorrelation,
} from '../../../src/domain/dsp/autocorrelation';

const FRAME = [1, 2, -3, 1, 2, -3];

it.each([
  [0, 1],
  [1, -22 / 46],
  [2, -20 / 38],
  [3, 1],
])('correlates a period of 3 samples at lag %d', (lag, expected) => {
  expect(createAutocorrelation(6, 3)(FRAME)[lag]).toBeCloseTo(expected, 9);
  expect(computeCorrelationAtLag(FRAME, lag, 1)).toBeCloseTo(expected, 9);
});

it('gives zero for silence', () => {
  const zeros = [0, 0, 0, 0];

  expect([...createAutocorrelation(4, 2)(zeros)]).toEqual([0, 0, 0]);
  expect(computeCorrelationAtLag(zeros, 1, 1)).toBe(0);
});
