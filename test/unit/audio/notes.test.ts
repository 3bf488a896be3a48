import {findNearestNote, formatPitch} from '../../../src/domain/audio/notes';

it.each([
  [440, 'A4, 0 cents'],
  [441.5, 'A4, +6 cents'],
  [439.75, 'A4, −1 cent'],
  [246.94, 'B3, 0 cents'],
  [261.63, 'C4, 0 cents'],
  [452.8, 'A4, +50 cents'],
  [453, 'A♯4, −50 cents'],
  [50, 'G1, +35 cents'],
  [2000, 'B6, +21 cents'],
])('names %d Hz "%s"', (frequencyHz, expectedText) => {
  expect(formatPitch(frequencyHz)).toBe(expectedText);
});

it.each([
  [441.27, true],
  [441.5, false],
  [438.5, false],
])('marks %d Hz as in tune: %s', (frequencyHz, expected) => {
  expect(findNearestNote(frequencyHz).isInTune).toBe(expected);
});
