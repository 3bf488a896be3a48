import {
  createAreaPath,
  createLinePath,
} from '../../../src/domain/plot/linePath';

const FRAME = {width: 100, height: 40, min: -1, max: 1};

it('draws the maximum at the top and the newest value at the right', () => {
  expect(createLinePath([-1, 0, 1], 3, FRAME)).toBe('M0 40L50 20L100 0');
});

it('aligns a partial history with the right edge', () => {
  expect(createLinePath([0, 0], 5, FRAME)).toBe('M75 20L100 20');
});

it('omits values older than pointCount', () => {
  expect(createLinePath([1, 0, 0], 2, FRAME)).toBe('M0 20L100 20');
});

it('clips values outside the range', () => {
  expect(createLinePath([7, -Infinity], 2, FRAME)).toBe('M0 0L100 40');
});

it('leaves a gap at NaN', () => {
  expect(createLinePath([0, 0, NaN, 1, 1], 5, FRAME)).toBe(
    'M0 20L25 20M75 0L100 0',
  );
});

it('returns an empty path for no values', () => {
  expect(createLinePath([], 0, FRAME)).toBe('');
});

it('closes each segment of an area along the bottom edge', () => {
  expect(createAreaPath('M0 20L25 20M75 0L100 0', FRAME)).toBe(
    'M0 20L25 20V40H0ZM75 0L100 0V40H75Z',
  );
});
