import {
  findBeatAgeFrames,
  findHalfTempoAgeFrames,
} from '../../../src/domain/audio/beat/beatComb';

/** Repeats every 28 frames, with one accent at age 3 and one at age 17. */
function createAccents(latestAccent: number, previousAccent: number) {
  const accentsByAge = {3: latestAccent, 17: previousAccent};
  return new Float64Array(300).map(
    (_, ageFrames) => accentsByAge[ageFrames % 28] ?? 0,
  );
}

describe('findBeatAgeFrames', () => {
  it('picks the phase with the stronger accent', () => {
    expect(findBeatAgeFrames(createAccents(4, 4.2), 28, null)).toBe(17);
  });

  it('keeps the locked phase against a slightly stronger one', () => {
    expect(findBeatAgeFrames(createAccents(4, 4.2), 28, 3)).toBe(3);
  });

  it('leaves the locked phase for a clearly stronger one', () => {
    expect(findBeatAgeFrames(createAccents(4, 6), 28, 3)).toBe(17);
  });
});

describe('findHalfTempoAgeFrames', () => {
  it.each([
    [5, 0.5, 3],
    [-1, 5, 17],
    [5, 2, null],
    [-1, -1, null],
  ])(
    'maps alternating accents of %d and %d to %p',
    (latestAccent, previousAccent, expectedAgeFrames) => {
      const accents = createAccents(latestAccent, previousAccent);

      expect(findHalfTempoAgeFrames(accents, 14, 3, false)).toBe(
        expectedAgeFrames,
      );
    },
  );

  it.each([
    [2, 3],
    [4, null],
  ])(
    'maps accents of 5 and %d to %p while at half tempo',
    (previousAccent, expectedAgeFrames) => {
      const accents = createAccents(5, previousAccent);

      expect(findHalfTempoAgeFrames(accents, 14, 3, true)).toBe(
        expectedAgeFrames,
      );
    },
  );
});
