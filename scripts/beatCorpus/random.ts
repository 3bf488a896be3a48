import seedrandom from 'seedrandom';

export type Random = ReturnType<typeof createRandom>;

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string) {
  const drawFraction = seedrandom(seed);
  return {
    drawNumber: (min: number, max: number) =>
      min + (max - min) * drawFraction(),
    drawIndex: (length: number) => Math.floor(length * drawFraction()),
  };
}
