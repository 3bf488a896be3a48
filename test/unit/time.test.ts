import {formatCountdown, formatDuration} from '../../src/domain/time';

it.each([
  [1_800_000, '30:00'],
  [246_001, '4:07'],
  [1, '0:01'],
  [0, '0:00'],
])('formats a countdown of %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

it.each([
  [3100, '3.1 s'],
  [59_960, '1 min 0 s'],
  [125_000, '2 min 5 s'],
])('formats a duration of %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
