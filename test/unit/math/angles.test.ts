import {wrapDegrees, wrapSignedDegrees} from '../../../src/domain/math/angles';

it.each([
  [360, 0],
  [-1, 359],
  [725, 5],
  [-1e-20, 0],
])('wraps %p° to %p°', (angleDeg, expectedDeg) => {
  expect(wrapDegrees(angleDeg)).toBe(expectedDeg);
});

it.each([
  [-358, 2],
  [358, -2],
  [180, -180],
])('wraps %p° to the signed angle %p°', (angleDeg, expectedDeg) => {
  expect(wrapSignedDegrees(angleDeg)).toBe(expectedDeg);
});
