import {
  centerValues,
  computePlotRange,
  findAmplitude,
  roundUpToScale,
} from '../../../src/domain/plot/plotScale';

it.each([
  [0.03, 0.05],
  [0.1, 0.1],
  [0.71, 1],
  [1.01, 2],
  [5, 5],
  [1000, 1000],
  [1400, 2000],
])(
  'rounds an amplitude of %d up to a scale of %d',
  (amplitude, expectedScale) => {
    expect(roundUpToScale(amplitude)).toBe(expectedScale);
  },
);

it('finds the largest absolute value, ignoring NaN', () => {
  expect(
    findAmplitude([
      [NaN, 2],
      [-3, 1],
    ]),
  ).toBe(3);
});

it.each([
  [[10, 30], {min: 10, max: 30}],
  [[20, 21], {min: 18.5, max: 22.5}],
  [[NaN], {min: -2, max: 2}],
])('gives %j the range %j when minSpan is 4', (values, expectedRange) => {
  expect(computePlotRange([values], 4)).toEqual(expectedRange);
});

it('centres values on the middle of their range', () => {
  expect([...centerValues(Float64Array.of(NaN, 9, 11))]).toEqual([NaN, -1, 1]);
});
