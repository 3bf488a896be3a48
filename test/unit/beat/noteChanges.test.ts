import {createNoteChanges} from '../../../src/domain/audio/beat/noteChanges';

const BIN_COUNT = 257;

function createNotePowers(bin: number) {
  return new Float64Array(BIN_COUNT).fill(1e4).fill(1e8, bin, bin + 1);
}

/** Returns the shortest window's bass, chord and melody changes after a switch. */
function measureChanges(firstPowers: Float64Array, secondPowers: Float64Array) {
  const frames = [
    ...Array(100).fill(firstPowers),
    ...Array(5).fill(secondPowers),
  ];
  return frames.map(createNoteChanges()).at(-1).slice(0, 3);
}

describe('note changes', () => {
  it.each([
    ['bass', 4, 8, [true, false, false]],
    ['chord', 18, 27, [false, true, false]],
    ['melody', 50, 75, [false, false, true]],
  ])(
    'detects a new %s note in its band alone',
    (_, firstBin, secondBin, expected) => {
      const changes = measureChanges(
        createNotePowers(firstBin),
        createNotePowers(secondBin),
      );

      expect(changes.map(change => change > 1)).toEqual(expected);
    },
  );

  it('ignores a rise of the whole spectrum', () => {
    const powers = new Float64Array(BIN_COUNT).fill(1e4);

    expect(
      measureChanges(
        powers,
        powers.map(power => 100 * power),
      ),
    ).toEqual([0, 0, 0]);
  });

  it('gives zeros for digital silence', () => {
    const powers = new Float64Array(BIN_COUNT);

    expect(measureChanges(powers, powers)).toEqual([0, 0, 0]);
  });
});
