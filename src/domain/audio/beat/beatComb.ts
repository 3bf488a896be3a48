import {interpolateValue} from './interpolateValue';
import {NOISE_STRENGTH_VARIANCE} from './onsetDetector';

const PHASE_STEP_FRAMES = 0.5;
/** The weight of each beat relative to the one after it. */
const COMB_DECAY = 0.96;
/** Phases this close to the locked one get `CONTINUITY_BONUS`. */
const CONTINUITY_TOLERANCE_BEATS = 0.12;
/** About the accent of one clear beat. */
const CONTINUITY_BONUS = 6;
/** Every second beat is an off-beat if its accent is below this fraction of the others'. */
const OFF_BEAT_ACCENT_RATIO = 0.3;
/** Applies at half tempo instead, so that the flash rate does not oscillate. */
const HELD_OFF_BEAT_ACCENT_RATIO = 0.6;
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

/** Leaves the two frames that interpolation reads past the last beat. */
function countBeats(history: Float64Array, periodFrames: number): number {
  return Math.floor((history.length - 2) / periodFrames);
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
  const beatCount = countBeats(accents, periodFrames);
  let best = {ageFrames: 0, score: -Infinity};
  for (let step = 0; step < periodFrames / PHASE_STEP_FRAMES; step++) {
    const ageFrames = step * PHASE_STEP_FRAMES;
    const isContinuous =
      lockedAgeFrames !== null &&
      isNearWholeBeat((ageFrames - lockedAgeFrames) / periodFrames);
    const score =
      sumComb(accents, periodFrames, ageFrames, beatCount) +
      (isContinuous ? CONTINUITY_BONUS : 0);
    if (score > best.score) {
      best = {ageFrames, score};
    }
  }
  return best.ageFrames;
}

/**
 * If only every second beat has an accent, the tempo is half of what was found.
 * Returns the age of the latest accented beat in that case, and null otherwise.
 */
export function findHalfTempoAgeFrames(
  accents: Float64Array,
  periodFrames: number,
  ageFrames: number,
  isAtHalfTempo: boolean,
): number | null {
  const pairCount = countBeats(accents, 2 * periodFrames);
  const [latestSum, previousSum] = [ageFrames, ageFrames + periodFrames].map(
    startFrames => sumComb(accents, 2 * periodFrames, startFrames, pairCount),
  );
  const strongerSum = Math.max(latestSum, previousSum);
  const weakerSum = Math.min(latestSum, previousSum);
  const maxRatio = isAtHalfTempo
    ? HELD_OFF_BEAT_ACCENT_RATIO
    : OFF_BEAT_ACCENT_RATIO;
  if (strongerSum <= 0 || weakerSum >= maxRatio * strongerSum) {
    return null;
  }
  return latestSum === strongerSum ? ageFrames : ageFrames + periodFrames;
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
