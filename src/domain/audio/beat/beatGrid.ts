import {computeCombStrength, findBeatAgeFrames} from './beatPhase';
import {createPeriodEstimator} from './periodEstimator';

const HISTORY_SEC = 12;
/** A shorter autocorrelation finds periods in noise. */
const WARM_UP_SEC = 3;
const UPDATE_INTERVAL_FRAMES = 12;
/** The confidence needed to lock at sensitivities 0 and 1. */
const STRICT_CONFIDENCE = 0.27;
const LENIENT_CONFIDENCE = 0.12;
/** A lock holds down to this fraction of the confidence that starts it. */
const RELEASE_RATIO = 0.6;
/** The music has stopped if its latest beats have this little of the comb's strength. */
const RECENT_BEAT_COUNT = 4;
const MIN_RECENT_STRENGTH_RATIO = 0.1;

/** Beats fall at `beatFrame` plus any multiple of `periodFrames`. */
export interface BeatGrid {
  beatFrame: number;
  periodFrames: number;
}

/** Fits a beat grid to the onset strengths, while they are periodic enough. */
export function createBeatGridEstimator(frameRateHz: number) {
  const periodEstimator = createPeriodEstimator(frameRateHz);
  /** Newest first. */
  const strengths = new Float64Array(Math.round(HISTORY_SEC * frameRateHz));
  let grid: BeatGrid | null = null;

  function fitGrid(frameCount: number, sensitivity: number): BeatGrid | null {
    const {periodFrames, confidence} = periodEstimator.estimatePeriod(
      grid && grid.periodFrames,
    );
    const lockConfidence =
      STRICT_CONFIDENCE *
      (LENIENT_CONFIDENCE / STRICT_CONFIDENCE) ** sensitivity;
    if (confidence < lockConfidence * (grid ? RELEASE_RATIO : 1)) {
      return null;
    }
    const ageFrames = findBeatAgeFrames(
      strengths,
      periodFrames,
      grid && frameCount - grid.beatFrame,
    );
    const isPlaying =
      computeCombStrength(
        strengths,
        periodFrames,
        ageFrames,
        RECENT_BEAT_COUNT,
      ) >
      MIN_RECENT_STRENGTH_RATIO *
        computeCombStrength(strengths, periodFrames, ageFrames);
    return isPlaying ? {beatFrame: frameCount - ageFrames, periodFrames} : null;
  }

  /** Adds the strength of frame number `frameCount`. Returns null while unlocked. */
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
