import {interpolateValue} from './interpolateValue';
import {NOISE_STRENGTH_VARIANCE} from './onsetDetector';

const MIN_TEMPO_BPM = 75;
const MAX_TEMPO_BPM = 196;
/** The ratio of adjacent candidate tempos. */
const TEMPO_STEP_RATIO = 1.003;
/** A log-normal prior chooses between a tempo and its double. */
const PRIOR_CENTER_BPM = 140;
const PRIOR_WIDTH_OCTAVES = 1;
/**
 * A rhythm repeats most after two, four and eight beats. Half a beat rules out a
 * period of three sixteenth notes, and three beats rule out double the tempo.
 * The weights sum to 1.
 */
const SCORED_LAGS = [
  {beatCount: 0.5, weight: 0.06},
  {beatCount: 1, weight: 0.12},
  {beatCount: 2, weight: 0.23},
  {beatCount: 3, weight: 0.12},
  {beatCount: 4, weight: 0.29},
  {beatCount: 8, weight: 0.18},
];
const MAX_LAG_BEATS = Math.max(...SCORED_LAGS.map(lag => lag.beatCount));
/** Adjacent beats alternate if they correlate less than this, relative to beats two apart. */
const ALTERNATION_RATIO = 0.9;
const CORRELATION_TIME_CONSTANT_SEC = 4.5;
const DISCOUNT_FACTOR = 0.7;
/** Periods within this fraction of the locked one get `CONTINUITY_GAIN`. */
const CONTINUITY_TOLERANCE = 0.04;
const CONTINUITY_GAIN = 1.15;

export interface PeriodEstimate {
  periodFrames: number;
  /** The period's score above the average candidate's: 0.1 is faint, 0.2 clear. */
  confidence: number;
  /** True if the onsets also fit a slow song, with two periods to a beat. */
  mayBeHalfBeat: boolean;
}

export function isSamePeriod(
  periodFrames: number,
  lockedPeriodFrames: number,
): boolean {
  return Math.abs(periodFrames / lockedPeriodFrames - 1) < CONTINUITY_TOLERANCE;
}

/** Returns the candidates, longest period first. */
function createCandidates(frameRateHz: number) {
  const candidates = [];
  for (let bpm = MIN_TEMPO_BPM; bpm <= MAX_TEMPO_BPM; bpm *= TEMPO_STEP_RATIO) {
    const zScore = Math.log2(bpm / PRIOR_CENTER_BPM) / PRIOR_WIDTH_OCTAVES;
    candidates.push({
      periodFrames: (60 * frameRateHz) / bpm,
      prior: Math.exp(-(zScore ** 2) / 2),
    });
  }
  return candidates;
}

/** Finds the beat period in a running autocorrelation of the onset strength. */
export function createPeriodEstimator(frameRateHz: number) {
  const candidates = createCandidates(frameRateHz);
  const maxPeriodFrames = candidates[0].periodFrames;
  const lagCount = Math.ceil(MAX_LAG_BEATS * maxPeriodFrames) + 2;
  const decay = Math.exp(-1 / (CORRELATION_TIME_CONSTANT_SEC * frameRateHz));
  const noiseEnergy = NOISE_STRENGTH_VARIANCE / (1 - decay);
  const correlations = new Float64Array(lagCount);
  // Starting as if after noise keeps chance correlations in the first seconds low.
  correlations[0] = noiseEnergy;

  function scorePeriod(periodFrames: number): number {
    let score = 0;
    for (const {beatCount, weight} of SCORED_LAGS) {
      score +=
        weight * interpolateValue(correlations, beatCount * periodFrames);
    }
    return score;
  }

  /** Nothing subdivides the period, and kick and snare alternate at twice its length. */
  function resemblesHalfBeat(periodFrames: number): boolean {
    const getCorrelation = (periodCount: number) =>
      interpolateValue(correlations, periodCount * periodFrames);
    return (
      2 * periodFrames <= maxPeriodFrames &&
      getCorrelation(0.5) < 0 &&
      getCorrelation(2) < ALTERNATION_RATIO * getCorrelation(4)
    );
  }

  /**
   * Onsets weaker than those of noise, such as the ripple of a hum, are not scaled
   * up. Strong ones, such as syllables, are few and align by chance, so they are
   * scaled down by more than their energy.
   */
  function computeConfidence(prominence: number): number {
    const energy = Math.max(noiseEnergy, correlations[0]);
    return prominence / (energy * (1 + Math.log2(energy / noiseEnergy)));
  }

  return {
    /** Call once per frame. `strengths` is ordered newest first. */
    addFrame(strengths: Float64Array) {
      const newest = strengths[0];
      for (let lag = 0; lag < lagCount; lag++) {
        correlations[lag] = decay * correlations[lag] + newest * strengths[lag];
      }
    },

    /** Weakens the evidence for every period, but not the energy at lag 0. */
    discountEvidence() {
      for (let lag = 1; lag < lagCount; lag++) {
        correlations[lag] *= DISCOUNT_FACTOR;
      }
    },

    estimatePeriod(lockedPeriodFrames: number | null): PeriodEstimate {
      let best = {periodFrames: 0, score: 0, weightedScore: -Infinity};
      let scoreSum = 0;
      for (const {periodFrames, prior} of candidates) {
        const score = scorePeriod(periodFrames);
        const isContinuous =
          lockedPeriodFrames !== null &&
          isSamePeriod(periodFrames, lockedPeriodFrames);
        const weightedScore =
          score * prior * (isContinuous ? CONTINUITY_GAIN : 1);
        if (weightedScore > best.weightedScore) {
          best = {periodFrames, score, weightedScore};
        }
        scoreSum += score;
      }
      const prominence = best.score - scoreSum / candidates.length;
      return {
        periodFrames: best.periodFrames,
        confidence: computeConfidence(prominence),
        mayBeHalfBeat: resemblesHalfBeat(best.periodFrames),
      };
    },
  };
}
