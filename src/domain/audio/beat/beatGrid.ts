import accentWeights from '../../../assets/accentWeights.generated.json';
import {ACCENT_DELAY_FRAMES, createAccentModel} from './accentModel';
import {
  computePatternMatch,
  findBeatAgeFrames,
  findHalfTempoAgeFrames,
} from './beatComb';
import type {OnsetFrame} from './onsetDetector';
import {
  createPeriodEstimator,
  isSamePeriod,
  type PeriodEstimate,
} from './periodEstimator';

const HISTORY_SEC = 12;
/** About one bar at the slowest tempo. */
const WARM_UP_SEC = 3;
const UPDATE_INTERVAL_FRAMES = 12;
/** The confidence needed to lock at sensitivities 0 and 1. */
const STRICT_CONFIDENCE = 0.12;
const LENIENT_CONFIDENCE = 0.06;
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

function computeLockConfidence(sensitivity: number): number {
  return (
    STRICT_CONFIDENCE * (LENIENT_CONFIDENCE / STRICT_CONFIDENCE) ** sensitivity
  );
}

/**
 * Returns a function that takes each onset frame and gives the beat grid, or
 * null while the onsets are not periodic enough.
 */
export function createBeatGridEstimator(frameRateHz: number) {
  const periodEstimator = createPeriodEstimator(frameRateHz);
  const computeAccent = createAccentModel(accentWeights);
  /** Newest first. */
  const strengths = new Float64Array(Math.round(HISTORY_SEC * frameRateHz));
  /** Newest first, and `ACCENT_DELAY_FRAMES` older than `strengths`. */
  const accents = new Float64Array(strengths.length);
  let grid: BeatGrid | null = null;

  /** Returns null if the onsets are not periodic enough to start or hold a lock. */
  function findPeriod(sensitivity: number): PeriodEstimate | null {
    const estimate = periodEstimator.estimatePeriod(grid && grid.periodFrames);
    const {periodFrames, confidence} = estimate;
    const lockConfidence = computeLockConfidence(sensitivity);
    if (confidence < RELEASE_RATIO * lockConfidence) {
      return null;
    }
    const patternMatch = computePatternMatch(strengths, periodFrames);
    if (patternMatch < MIN_MATCH_TO_CONFIDENCE_RATIO * confidence) {
      periodEstimator.discountEvidence();
      return null;
    }
    const canLock =
      confidence >= lockConfidence && patternMatch >= MIN_LOCK_PATTERN_MATCH;
    return grid !== null || canLock ? estimate : null;
  }

  function fitGrid(
    {periodFrames, mayBeHalfBeat}: PeriodEstimate,
    frameCount: number,
  ): BeatGrid {
    const accentFrame = frameCount - ACCENT_DELAY_FRAMES;
    const ageFrames = findBeatAgeFrames(
      accents,
      periodFrames,
      grid && accentFrame - grid.beatFrame,
    );
    const isAtHalfTempo =
      grid !== null && isSamePeriod(2 * periodFrames, grid.periodFrames);
    const halfTempoAgeFrames =
      mayBeHalfBeat || isAtHalfTempo
        ? findHalfTempoAgeFrames(
            accents,
            periodFrames,
            ageFrames,
            isAtHalfTempo,
          )
        : null;
    return halfTempoAgeFrames === null
      ? {beatFrame: accentFrame - ageFrames, periodFrames}
      : {
          beatFrame: accentFrame - halfTempoAgeFrames,
          periodFrames: 2 * periodFrames,
        };
  }

  return function updateGrid(
    {strength, features}: OnsetFrame,
    frameCount: number,
    sensitivity: number,
  ): BeatGrid | null {
    strengths.copyWithin(1, 0);
    strengths[0] = strength;
    accents.copyWithin(1, 0);
    accents[0] = computeAccent(features);
    periodEstimator.addFrame(strengths);
    if (
      frameCount % UPDATE_INTERVAL_FRAMES === 0 &&
      frameCount >= WARM_UP_SEC * frameRateHz
    ) {
      const estimate = findPeriod(sensitivity);
      grid = estimate && fitGrid(estimate, frameCount);
    }
    return grid;
  };
}
