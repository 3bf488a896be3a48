import {
  formatNumber,
  formatSignedNumber,
} from '../../../src/domain/text/formatNumber';

it.each([
  [2968.4, 0, '2,968'],
  [999.96, 1, '1,000.0'],
  [1234567, 0, '1,234,567'],
  [-122.71234, 5, '−122.71234'],
  [-0.04, 1, '0.0'],
  [NaN, 1, '–'],
  [Infinity, 1, '–'],
  [null, 1, '–'],
])(
  'formats %p with %i fraction digits as %s',
  (value, fractionDigits, expected) => {
    expect(formatNumber(value, fractionDigits)).toBe(expected);
  },
);

it.each([
  [38, '+38'],
  [-10, '−10'],
  [0.4, '0'],
])('formats %p with a sign as %s', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});
