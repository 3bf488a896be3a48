import {findAmplitude} from '../plot/plotScale';
import type {Vector3} from '../sensors/vector';
import {createSampleParser, type VectorSample} from '../sensors/vectorSamples';
import type {AxisTrace} from './axisHistory';
import {createGravityFilter} from './gravityFilter';
import type {MotionMeter} from './MotionMeter';
import {createSampleBuffer, type SampleWindow} from './sampleBuffer';
import {
  computeVibrationSpectrum,
  type VibrationSpectrum,
} from './vibrationSpectrum';

const TRACE_DURATION_MS = 500;
const ANALYSIS_DURATION_MS = 3000;
const ANALYSIS_INTERVAL_MS = 250;
const MIN_ANALYSIS_SAMPLE_COUNT = 32;
/** Holds the analysis window at up to 400 Hz, twice the requested rate. */
const BUFFER_CAPACITY = 1200;
/** A longer interval is a pause, across which no spectrum is meaningful. */
const MAX_SAMPLE_INTERVAL_MS = 250;

/** Covers the latest `ANALYSIS_DURATION_MS`, without gravity. */
interface VibrationAnalysis {
  rmsMps2: number;
  peakMps2: number;
  spectrum: VibrationSpectrum;
}

interface VibrationReading {
  /** Null until there are enough samples. */
  analysis: VibrationAnalysis | null;
  /** In m/s², without gravity. */
  trace: AxisTrace;
}

function analyzeWindow(window: SampleWindow): VibrationAnalysis {
  const [xValues, yValues, zValues] = window.series;
  const sampleCount = xValues.length;
  let sumOfSquares = 0;
  let maxSquare = 0;
  for (let index = 0; index < sampleCount; index++) {
    const x = xValues[index];
    const y = yValues[index];
    const z = zValues[index];
    const square = x * x + y * y + z * z;
    sumOfSquares += square;
    maxSquare = square > maxSquare ? square : maxSquare;
  }
  return {
    rmsMps2: Math.sqrt(sumOfSquares / sampleCount),
    peakMps2: Math.sqrt(maxSquare),
    spectrum: computeVibrationSpectrum(window),
  };
}

export function createVibrationMeter(): MotionMeter<VibrationReading> {
  const parseSamples = createSampleParser();
  const buffer = createSampleBuffer(BUFFER_CAPACITY);
  let removeGravity = createGravityFilter();
  let latest: Vector3 | null = null;
  let analysis: VibrationAnalysis | null = null;
  let analysisAgeMs = 0;

  function addSample({vector, timestampMs, intervalMs}: VectorSample) {
    if (intervalMs === null || intervalMs > MAX_SAMPLE_INTERVAL_MS) {
      buffer.clearSamples();
      removeGravity = createGravityFilter();
    }
    latest = removeGravity(vector, intervalMs ?? 0);
    buffer.addSample(latest, timestampMs);
    analysisAgeMs += intervalMs ?? 0;
  }

  /** After an interruption the previous analysis stays until there is a new one. */
  function updateAnalysis() {
    const window = buffer.getWindow(ANALYSIS_DURATION_MS);
    if (window.timestampsMs.length >= MIN_ANALYSIS_SAMPLE_COUNT) {
      analysis = analyzeWindow(window);
      analysisAgeMs = 0;
    }
  }

  return {
    addReadings(readings) {
      parseSamples(readings)
        .filter(({intervalMs}) => intervalMs !== 0)
        .forEach(addSample);
    },

    getReading() {
      if (analysisAgeMs >= ANALYSIS_INTERVAL_MS) {
        updateAnalysis();
      }
      const series = buffer
        .getWindow(TRACE_DURATION_MS)
        .series.map(values => values.slice());
      // The peak of the longer window keeps an automatic scale steady.
      const amplitude = Math.max(
        findAmplitude(series),
        analysis?.peakMps2 ?? 0,
      );
      return latest && {analysis, trace: {series, latest, amplitude}};
    },

    resetStatistics() {
      buffer.clearSamples();
      analysis = null;
      analysisAgeMs = 0;
    },
  };
}
