import {createAxisHistory} from '../../../src/domain/motion/axisHistory';

/** Records X values into four points of 100 ms. */
function recordTrace(samples: [value: number, intervalMs: number | null][]) {
  const history = createAxisHistory({durationMs: 400, pointCount: 4});
  samples.forEach(([value, intervalMs]) =>
    history.addSample([value, 0, 0], intervalMs),
  );
  return [...history.getTrace().series[0]];
}

it('keeps the sample of largest magnitude in each point', () => {
  expect(
    recordTrace([
      [1, null],
      [-8, 10],
      [2, 10],
      [1, 80],
    ]),
  ).toEqual([NaN, NaN, -8, 1]);
});

it('repeats the latest sample of a slow sensor', () => {
  expect(
    recordTrace([
      [5, null],
      [3, 10],
      [2, 290],
    ]),
  ).toEqual([5, 3, 3, 2]);
});

it('discards points older than its duration', () => {
  expect(
    recordTrace([
      [9, null],
      [1, 100],
      [2, 300],
    ]),
  ).toEqual([1, 1, 1, 2]);
});

it('continues without a gap after an interruption', () => {
  expect(
    recordTrace([
      [1, null],
      [2, 100],
      [2, null],
      [3, 100],
    ]),
  ).toEqual([NaN, 1, 2, 3]);
});
