import {
  computeCorrelationAtLag,
  createAutocorrelation,
} from '../dsp/autocorrelation';
import {interpolatePeak, type Peak} from '../dsp/peaks';
import {computeMean} from '../dsp/powerSpectrum';

export const PITCH_FRAME_SIZE = 2048;

/** 50 to 2000 Hz, with a margin of 1% for tones at the limits. */
const MIN_PITCH_HZ = 49.5;
const MAX_PITCH_HZ = 2020;
const DECIMATION_FACTOR = 4;
/** A moving sum of this length has a zero at the decimated Nyquist frequency. */
const SMOOTHING_LENGTH = 2 * DECIMATION_FACTOR;
/** A frame whose correlation stays below this at every lag is noise. */
const MIN_CORRELATION = 0.8;
/** Below this the energy is centred above 3.9 kHz, and decimation aliases it. */
const MIN_ADJACENT_CORRELATION = 0.85;
/**
 * The period is the first peak that reaches this fraction of the highest. Odd
 * harmonics with 2% of the energy are then enough to select the lower octave.
 */
const PERIOD_PEAK_RATIO = 0.96;
/** Decimation flattens narrow peaks, so the earliest ones above this are refined too. */
const CANDIDATE_PEAK_RATIO = 0.75;
const EARLY_CANDIDATE_COUNT = 2;
/** Short periods are measured over about this lag, which divides their error. */
const MEASUREMENT_LAG = 256;

/** Removes the mean and low-pass filters with a moving sum. */
function smoothFrame(frame: Int16Array, output: Int32Array) {
  let sum = -Math.round(SMOOTHING_LENGTH * computeMean(frame));
  for (let index = 0; index < SMOOTHING_LENGTH; index++) {
    sum += frame[index];
  }
  const outputSize = output.length;
  for (let index = 0; index < outputSize; index++) {
    output[index] = sum;
    sum += frame[index + SMOOTHING_LENGTH] - frame[index];
  }
}

/** Returns the highest peak of each positive lobe after the one at lag 0. */
function findLobePeaks(correlations: Float64Array): Peak[] {
  const peaks: Peak[] = [];
  let lobeIndex: number | null = null;
  for (let lag = 1; lag < correlations.length - 1; lag++) {
    const previous = correlations[lag - 1];
    const center = correlations[lag];
    const next = correlations[lag + 1];
    if (center <= 0) {
      lobeIndex = peaks.length;
    } else if (lobeIndex !== null && center > previous && center >= next) {
      const {position, value} = interpolatePeak(previous, center, next);
      if (lobeIndex === peaks.length || value > peaks[lobeIndex].value) {
        peaks[lobeIndex] = {position: lag + position, value};
      }
    }
  }
  return peaks;
}

/** Finds the local maximum nearest to `estimatedLag` at the full sample rate. */
function refinePeak(frame: Int32Array, estimatedLag: number): Peak {
  const computeCorrelation = (lag: number) =>
    computeCorrelationAtLag(frame, lag, DECIMATION_FACTOR);
  let lag = Math.round(estimatedLag);
  let previous = computeCorrelation(lag - 1);
  let center = computeCorrelation(lag);
  let next = computeCorrelation(lag + 1);
  while (next > center) {
    lag += 1;
    [previous, center, next] = [center, next, computeCorrelation(lag + 1)];
  }
  while (previous > center && lag > 1) {
    lag -= 1;
    [previous, center, next] = [computeCorrelation(lag - 1), previous, center];
  }
  const {position, value} = interpolatePeak(previous, center, next);
  return {position: lag + position, value};
}

function measurePeriod(frame: Int32Array, period: number): number {
  const periodCount = Math.floor(MEASUREMENT_LAG / period);
  return periodCount > 1
    ? refinePeak(frame, period * periodCount).position / periodCount
    : period;
}

/** Returns the period in samples of `frame`, given its decimated correlation's peaks. */
function selectPeriod(frame: Int32Array, coarsePeaks: Peak[]): number | null {
  const highestValue = Math.max(...coarsePeaks.map(peak => peak.value));
  if (highestValue < MIN_CORRELATION) {
    return null;
  }
  const threshold = PERIOD_PEAK_RATIO * highestValue;
  const candidates = coarsePeaks
    .filter(({value}) => value >= CANDIDATE_PEAK_RATIO * highestValue)
    .filter(
      ({value}, index) => index < EARLY_CANDIDATE_COUNT || value >= threshold,
    );
  for (const {position} of candidates) {
    const peak = refinePeak(frame, position * DECIMATION_FACTOR);
    if (peak.value >= threshold) {
      return measurePeriod(frame, peak.position);
    }
  }
  return null;
}

/**
 * Returns a function that gives the pitch of `PITCH_FRAME_SIZE` samples, or null
 * for noise, silence and tones outside 50 to 2000 Hz.
 *
 * Every lag is searched at a quarter of the sample rate. Only the candidate
 * peaks are then evaluated at the full rate, which restores the precision.
 */
export function createPitchDetector(sampleRateHz: number) {
  const smoothedFrame = new Int32Array(PITCH_FRAME_SIZE - SMOOTHING_LENGTH);
  const coarseSize = smoothedFrame.length / DECIMATION_FACTOR;
  const coarseFrame = new Int32Array(coarseSize);
  const computeCorrelations = createAutocorrelation(
    coarseSize,
    Math.ceil(sampleRateHz / DECIMATION_FACTOR / MIN_PITCH_HZ) + 1,
  );

  return function detectPitchHz(frame: Int16Array): number | null {
    if (frame.length !== PITCH_FRAME_SIZE) {
      throw new RangeError(
        `frame.length must be ${PITCH_FRAME_SIZE}, received ${frame.length}`,
      );
    }
    smoothFrame(frame, smoothedFrame);
    if (
      computeCorrelationAtLag(smoothedFrame, 1, DECIMATION_FACTOR) <
      MIN_ADJACENT_CORRELATION
    ) {
      return null;
    }
    for (let index = 0; index < coarseSize; index++) {
      coarseFrame[index] = smoothedFrame[index * DECIMATION_FACTOR];
    }
    const coarsePeaks = findLobePeaks(computeCorrelations(coarseFrame));
    const period = selectPeriod(smoothedFrame, coarsePeaks);
    if (period === null) {
      return null;
    }
    const pitchHz = sampleRateHz / period;
    return pitchHz >= MIN_PITCH_HZ && pitchHz <= MAX_PITCH_HZ ? pitchHz : null;
  };
}
