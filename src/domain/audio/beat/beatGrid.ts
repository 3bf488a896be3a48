import {CHANGE_BANDS} from './bandChange';
import {computePatternMatch, findBeatAgeFrames} from './beatComb';
import type {OnsetFrame} from './onsetDetector';
import {createPeriodEstimator} from './periodEstimator';

const HISTORY_SEC = 12;
/** About one bar at the slowest tempo. */
const WARM_UP_SEC = 3;
const UPDATE_INTERVAL_FRAMES = 12;
/** Gives note changes about the same variance as onset strengths. */
const NOTE_CHANGE_WEIGHT = 3;
/** The confidence needed to lock at sensitivities 0 and 1. */
const STRICT_CONFIDENCE = 0.14;
const LENIENT_CONFIDENCE = 0.07;
/** A lock holds down to this fraction of the confidence that starts it. */
const RELEASE_RATIO = 0.6;
const MIN_LOCK_PATTERN_MATCH = 0.25;
/** A pattern match below this fraction of the confidence means that the rhythm has ended. */
const MIN_MATCH_TO_CONFIDENCE_RATIO = 0.4;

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
 * Returns a function that takes each onset frame and gives the beat grid, or
 * null while the onsets are not periodic enough.
 */
export function createBeatGridEstimator(frameRateHz: number) {
  const periodEstimator = createPeriodEstimator(frameRateHz);
  /** Newest first. */
  const strengths = new Float64Array(Math.round(HISTORY_SEC * frameRateHz));
  /** Onset strengths plus note changes, which together tell beat from off-beat. */
  const accents = new Float64Array(strengths.length);
  let grid: BeatGrid | null = null;

  function fitGrid(frameCount: number, sensitivity: number): BeatGrid | null {
    const {periodFrames, confidence} = periodEstimator.estimatePeriod(
      grid && grid.periodFrames,
    );
    if (confidence < computeMinConfidence(sensitivity, grid !== null)) {
      return null;
    }
    const patternMatch = computePatternMatch(strengths, periodFrames);
    if (patternMatch < MIN_MATCH_TO_CONFIDENCE_RATIO * confidence) {
      periodEstimator.discountEvidence();
      return null;
    }
    if (grid === null && patternMatch < MIN_LOCK_PATTERN_MATCH) {
      return null;
    }
    const ageFrames = findBeatAgeFrames(
      accents,
      periodFrames,
      grid && frameCount - grid.beatFrame,
    );
    return {beatFrame: frameCount - ageFrames, periodFrames};
  }

  return function updateGrid(
    {strength, noteChanges}: OnsetFrame,
    frameCount: number,
    sensitivity: number,
  ): BeatGrid | null {
    strengths.copyWithin(1, 0);
    strengths[0] = strength;
    accents.copyWithin(1, 0);
    accents[0] = strength;
    CHANGE_BANDS.forEach(({windowFrameCount}, index) => {
      accents[windowFrameCount - 1] += NOTE_CHANGE_WEIGHT * noteChanges[index];
    });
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
