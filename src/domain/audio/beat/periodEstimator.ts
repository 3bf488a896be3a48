import {interpolateAt} from './interpolateAt';

const MIN_TEMPO_BPM = 75;
const MAX_TEMPO_BPM = 200;
/** The ratio of adjacent candidate tempos. */
const TEMPO_STEP_RATIO = 1.003;
/** A log-normal prior chooses between a tempo, its half and its double. */
const PRIOR_CENTER_BPM = 135;
const PRIOR_WIDTH_OCTAVES = 1.25;
/** A rhythm repeats after a beat, half a bar and a bar. */
const PERIOD_MULTIPLES = [1, 2, 4];
const CORRELATION_TIME_CONSTANT_SEC = 6;
/** Periods within this fraction of the locked one get `CONTINUITY_GAIN`. */
const CONTINUITY_TOLERANCE = 0.04;
const CONTINUITY_GAIN = 1.15;

interface PeriodEstimate {
  periodFrames: number;
  /** The period's correlation above that of the average candidate: 0 to about 1. */
  confidence: number;
}

function createCandidates(frameRateHz: number) {
  const candidates = [];
  for (let bpm = MIN_TEMPO_BPM; bpm <= MAX_TEMPO_BPM; bpm *= TEMPO_STEP_RATIO) {
    const distance = Math.log2(bpm / PRIOR_CENTER_BPM) / PRIOR_WIDTH_OCTAVES;
    candidates.push({
      periodFrames: (60 * frameRateHz) / bpm,
      prior: Math.exp(-(distance ** 2) / 2),
    });
  }
  return candidates;
}

/** Finds the beat period in a running autocorrelation of the onset strength. */
export function createPeriodEstimator(frameRateHz: number) {
  const candidates = createCandidates(frameRateHz);
  const maxLag = candidates[0].periodFrames * Math.max(...PERIOD_MULTIPLES);
  const lagCount = Math.ceil(maxLag) + 2;
  const correlations = new Float64Array(lagCount);
  const decay = Math.exp(-1 / (CORRELATION_TIME_CONSTANT_SEC * frameRateHz));

  function computeScore(periodFrames: number): number {
    let sum = 0;
    for (let index = 0; index < PERIOD_MULTIPLES.length; index++) {
      sum += interpolateAt(
        correlations,
        PERIOD_MULTIPLES[index] * periodFrames,
      );
    }
    return sum === 0 ? 0 : sum / (PERIOD_MULTIPLES.length * correlations[0]);
  }

  return {
    /** Call once per frame. `strengths` is ordered newest first. */
    addFrame(strengths: Float64Array) {
      const newest = strengths[0];
      for (let lag = 0; lag < lagCount; lag++) {
        correlations[lag] = decay * correlations[lag] + newest * strengths[lag];
      }
    },

    estimatePeriod(lockedPeriodFrames: number | null): PeriodEstimate {
      let best = {periodFrames: 0, score: 0, weightedScore: -Infinity};
      let scoreSum = 0;
      for (const {periodFrames, prior} of candidates) {
        const score = computeScore(periodFrames);
        const isContinuous =
          lockedPeriodFrames !== null &&
          Math.abs(periodFrames / lockedPeriodFrames - 1) <
            CONTINUITY_TOLERANCE;
        const weightedScore =
          score * prior * (isContinuous ? CONTINUITY_GAIN : 1);
        if (weightedScore > best.weightedScore) {
          best = {periodFrames, score, weightedScore};
        }
        scoreSum += score;
      }
      return {
        periodFrames: best.periodFrames,
        confidence: best.score - scoreSum / candidates.length,
      };
    },
  };
}
