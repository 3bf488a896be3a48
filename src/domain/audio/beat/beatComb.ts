import {interpolateValue} from './interpolateValue';
import {NOISE_STRENGTH_VARIANCE} from './onsetDetector';

const PHASE_STEP_FRAMES = 0.5;
/** The weight of each beat relative to the one after it. */
const COMB_DECAY = 0.96;
/** Phases this close to the locked one get `CONTINUITY_GAIN`. */
const CONTINUITY_TOLERANCE_BEATS = 0.12;
const CONTINUITY_GAIN = 1.2;
/** About 2 s of onsets are compared with the two bars before each of them. */
const MATCH_FRAME_COUNT = 86;
const PATTERN_BEAT_COUNT = 8;

/** Sums `history`, which is ordered newest first, at intervals of one beat. */
function sumComb(
  history: Float64Array,
  periodFrames: number,
  ageFrames: number,
  beatCount: number,
): number {
  let sum = 0;
  for (let beatIndex = beatCount - 1; beatIndex >= 0; beatIndex--) {
    const position = ageFrames + beatIndex * periodFrames;
    sum = COMB_DECAY * sum + interpolateValue(history, position);
  }
  return sum;
}

function isNearWholeBeat(beatCount: number): boolean {
  return (
    Math.abs(beatCount - Math.round(beatCount)) < CONTINUITY_TOLERANCE_BEATS
  );
}

/** Returns the frames since the latest beat: the comb offset with the largest sum. */
export function findBeatAgeFrames(
  accents: Float64Array,
  periodFrames: number,
  lockedAgeFrames: number | null,
): number {
  const beatCount = Math.floor((accents.length - 2) / periodFrames);
  let best = {ageFrames: 0, score: -Infinity};
  for (let step = 0; step < periodFrames / PHASE_STEP_FRAMES; step++) {
    const ageFrames = step * PHASE_STEP_FRAMES;
    const isContinuous =
      lockedAgeFrames !== null &&
      isNearWholeBeat((ageFrames - lockedAgeFrames) / periodFrames);
    const score =
      sumComb(accents, periodFrames, ageFrames, beatCount) *
      (isContinuous ? CONTINUITY_GAIN : 1);
    if (score > best.score) {
      best = {ageFrames, score};
    }
  }
  return best.ageFrames;
}

/** Correlates the latest onsets with the pattern of earlier beats: -1 to 1. */
export function computePatternMatch(
  strengths: Float64Array,
  periodFrames: number,
): number {
  let productSum = 0;
  let actualEnergy = 0;
  let expectedEnergy = 0;
  for (let ageFrames = 0; ageFrames < MATCH_FRAME_COUNT; ageFrames++) {
    const actual = strengths[ageFrames];
    const expected = sumComb(
      strengths,
      periodFrames,
      ageFrames + periodFrames,
      PATTERN_BEAT_COUNT,
    );
    productSum += actual * expected;
    actualEnergy += actual * actual;
    expectedEnergy += expected * expected;
  }
  const noiseEnergy = MATCH_FRAME_COUNT * NOISE_STRENGTH_VARIANCE;
  const energyProduct = Math.max(actualEnergy, noiseEnergy) * expectedEnergy;
  return energyProduct > 0 ? productSum / Math.sqrt(energyProduct) : 0;
}
