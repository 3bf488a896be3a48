import {createBeatComb} from './beatComb';
import {createPeriodEstimator} from './periodEstimator';

const HISTORY_SEC = 12;
/** About one bar at the slowest tempo. */
const WARM_UP_SEC = 3;
const UPDATE_INTERVAL_FRAMES = 12;
/** The confidence needed to lock at sensitivities 0 and 1. */
const STRICT_CONFIDENCE = 0.25;
const LENIENT_CONFIDENCE = 0.1;
/** A lock holds down to this fraction of the confidence that starts it. */
const RELEASE_RATIO = 0.6;
const MIN_LOCK_PATTERN_MATCH = 0.25;
/** A pattern match below this fraction of the confidence means that the rhythm has ended. */
const MIN_MATCH_TO_CONFIDENCE_RATIO = 0.35;

/** Beats fall at `beatFrame` plus any multiple of `periodFrames`. */
export interface BeatGrid {
  beatFrame: number;
  periodFrames: number;
}

function computeMinConfidence(sensitivity: number, isLocked: boolean): number {
  const lockConfidence =
    STRICT_CONFIDENCE * (LENIENT_CONFIDENCE / STRICT_CONFIDENCE) ** sensitivity;
  return isLocked ? RELEASE_RATIO * lockConfidence : lockConfidence;
}

/**
 * Returns a function that takes each frame's onset strength and gives the beat
 * grid, or null while the onsets are not periodic enough.
 */
export function createBeatGridEstimator(frameRateHz: number) {
  const periodEstimator = createPeriodEstimator(frameRateHz);
  /** Newest first. */
  const strengths = new Float64Array(Math.round(HISTORY_SEC * frameRateHz));
  let grid: BeatGrid | null = null;

  function fitGrid(frameCount: number, sensitivity: number): BeatGrid | null {
    const {periodFrames, confidence} = periodEstimator.estimatePeriod(
      grid && grid.periodFrames,
    );
    if (confidence < computeMinConfidence(sensitivity, grid !== null)) {
      return null;
    }
    const comb = createBeatComb(strengths, periodFrames);
    const patternMatch = comb.computePatternMatch();
    if (patternMatch < MIN_MATCH_TO_CONFIDENCE_RATIO * confidence) {
      periodEstimator.discountEvidence();
      return null;
    }
    if (grid === null && patternMatch < MIN_LOCK_PATTERN_MATCH) {
      return null;
    }
    const ageFrames = comb.findBeatAgeFrames(
      grid && frameCount - grid.beatFrame,
    );
    return {beatFrame: frameCount - ageFrames, periodFrames};
  }

  return function updateGrid(
    strength: number,
    frameCount: number,
    sensitivity: number,
  ): BeatGrid | null {
    strengths.copyWithin(1, 0);
    strengths[0] = strength;
    periodEstimator.addFrame(strengths);
    if (
      frameCount % UPDATE_INTERVAL_FRAMES === 0 &&
      frameCount >= WARM_UP_SEC * frameRateHz
    ) {
      grid = fitGrid(frameCount, sensitivity);
    }
    return grid;
  };
}
