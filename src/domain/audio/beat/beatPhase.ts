import {interpolateAt} from './interpolateAt';

const PHASE_STEP_FRAMES = 0.5;
/** Each earlier beat counts this much of the one after it. */
const COMB_DECAY = 0.93;
/** Phases within this fraction of a beat of the locked one get `CONTINUITY_GAIN`. */
const CONTINUITY_TOLERANCE = 0.12;
const CONTINUITY_GAIN = 1.1;

/** Returns the weighted mean onset strength at the latest `beatCount` beats. */
export function computeCombStrength(
  strengths: Float64Array,
  periodFrames: number,
  beatAgeFrames: number,
  beatCount = Math.floor((strengths.length - 2) / periodFrames),
): number {
  let sum = 0;
  let weightSum = 0;
  let weight = 1;
  for (let beatIndex = 0; beatIndex < beatCount; beatIndex++) {
    sum +=
      weight *
      interpolateAt(strengths, beatAgeFrames + beatIndex * periodFrames);
    weightSum += weight;
    weight *= COMB_DECAY;
  }
  return sum / weightSum;
}

/**
 * Returns the number of frames since the latest beat: the offset at which a comb
 * of `periodFrames` collects most of `strengths`, which is ordered newest first.
 */
export function findBeatAgeFrames(
  strengths: Float64Array,
  periodFrames: number,
  lockedAgeFrames: number | null,
): number {
  function isContinuous(ageFrames: number): boolean {
    if (lockedAgeFrames === null) {
      return false;
    }
    const offsetBeats = (ageFrames - lockedAgeFrames) / periodFrames;
    return (
      Math.abs(offsetBeats - Math.round(offsetBeats)) < CONTINUITY_TOLERANCE
    );
  }

  let best = {ageFrames: 0, score: -Infinity};
  for (
    let ageFrames = 0;
    ageFrames < periodFrames;
    ageFrames += PHASE_STEP_FRAMES
  ) {
    const score =
      computeCombStrength(strengths, periodFrames, ageFrames) *
      (isContinuous(ageFrames) ? CONTINUITY_GAIN : 1);
    if (score > best.score) {
      best = {ageFrames, score};
    }
  }
  return best.ageFrames;
}
