import {
  classifyLevel,
  computeSafeExposureMs,
  formatExposure,
} from '../../../src/domain/audio/noiseExposure';

it.each([
  [69.9, 'safe'],
  [70, 'loud'],
  [84.9, 'loud'],
  [85, 'harmful'],
  [99.9, 'harmful'],
  [100, 'dangerous'],
])('classifies %d dB as %s', (levelDb, expectedBand) => {
  expect(classifyLevel(levelDb)).toBe(expectedBand);
});

it.each([
  [85, '8 hours'],
  [88, '4 hours'],
  [90, '2.5 hours'],
  [94, '1 hour'],
  [100, '15 minutes'],
  [102, '9 minutes'],
  [115, '28 seconds'],
  [130, '1 second'],
])('limits %d dBA to %s a day', (levelDbA, expectedText) => {
  expect(formatExposure(computeSafeExposureMs(levelDbA))).toBe(expectedText);
});
