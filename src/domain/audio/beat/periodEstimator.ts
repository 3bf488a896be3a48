import {interpolateValue} from './interpolateValue';
import {NOISE_STRENGTH_VARIANCE} from './onsetDetector';

const MIN_TEMPO_BPM = 75;
const MAX_TEMPO_BPM = 201;
/** The ratio of adjacent candidate tempos. */
const TEMPO_STEP_RATIO = 1.003;
/** A log-normal prior chooses between a tempo and its double. */
const PRIOR_CENTER_BPM = 145;
const PRIOR_WIDTH_OCTAVES = 1.3;
const BEATS_PER_BAR = 4;
const THREE_BEAT_WEIGHT = 0.5;
const CORRELATION_TIME_CONSTANT_SEC = 6;
const DISCOUNT_FACTOR = 0.7;
/** Periods within this fraction of the locked one get `CONTINUITY_GAIN`. */
const CONTINUITY_TOLERANCE = 0.04;
const CONTINUITY_GAIN = 1.15;

interface PeriodEstimate {
  periodFrames: number;
  /** The period's correlation above the average candidate's: 0.1 is faint, 0.2 clear. */
  confidence: number;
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
  const lagCount = Math.ceil(BEATS_PER_BAR * candidates[0].periodFrames) + 2;
  const decay = Math.exp(-1 / (CORRELATION_TIME_CONSTANT_SEC * frameRateHz));
  const noiseEnergy = NOISE_STRENGTH_VARIANCE / (1 - decay);
  const correlations = new Float64Array(lagCount);
  // Starting as if after noise keeps chance correlations in the first seconds low.
  correlations[0] = noiseEnergy;

  function scorePeriod(periodFrames: number) {
    // A rhythm repeats after a beat, half a bar and a bar.
    const sum =
      interpolateValue(correlations, periodFrames) +
      interpolateValue(correlations, (BEATS_PER_BAR / 2) * periodFrames) +
      interpolateValue(correlations, BEATS_PER_BAR * periodFrames);
    // Three or five sixteenth notes also repeat, but have no onset half way.
    const penalty = Math.min(
      0,
      interpolateValue(correlations, periodFrames / 2),
    );
    // At double the true tempo, three periods end on an off-beat.
    const bonus =
      THREE_BEAT_WEIGHT * interpolateValue(correlations, 3 * periodFrames);
    return {correlation: sum / 3, score: sum + penalty + bonus};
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
      let best = {periodFrames: 0, correlation: 0, weightedScore: -Infinity};
      let correlationSum = 0;
      for (const {periodFrames, prior} of candidates) {
        const {correlation, score} = scorePeriod(periodFrames);
        const isContinuous =
          lockedPeriodFrames !== null &&
          Math.abs(periodFrames / lockedPeriodFrames - 1) <
            CONTINUITY_TOLERANCE;
        const weightedScore =
          score * prior * (isContinuous ? CONTINUITY_GAIN : 1);
        if (weightedScore > best.weightedScore) {
          best = {periodFrames, correlation, weightedScore};
        }
        correlationSum += correlation;
      }
      const prominence = best.correlation - correlationSum / candidates.length;
      return {
        periodFrames: best.periodFrames,
        confidence: computeConfidence(prominence),
      };
    },
  };
}
