import type {SensorReading} from '../../ports/SensorPort';
import {createAxisHistory} from '../motion/axisHistory';
import {centerValues} from '../plot/plotScale';
import {computeMagnitude, scaleVector} from './vector';
import {createSampleParser} from './vectorSamples';

interface VectorMonitorOptions {
  /** Converts the sensor's unit to the displayed unit. */
  unitFactor: number;
  isZeroValid: boolean;
}

/** Follows a three-axis sensor. The reading is null before the first valid sample. */
export function createVectorMonitor({
  unitFactor,
  isZeroValid,
}: VectorMonitorOptions) {
  const parseSamples = createSampleParser({isZeroValid});
  const history = createAxisHistory({durationMs: 2000, pointCount: 40});

  return {
    addReadings(readings: readonly SensorReading[]) {
      for (const {vector, intervalMs} of parseSamples(readings)) {
        history.addSample(scaleVector(vector, unitFactor), intervalMs);
      }
    },

    getReading() {
      const trace = history.getTrace();
      return (
        trace && {
          vector: trace.latest,
          magnitude: computeMagnitude(trace.latest),
          // A constant offset, such as gravity, would flatten a small plot.
          variations: trace.series.map(centerValues),
        }
      );
    },
  };
}

/** Holds the latest finite value of a one-value sensor, or null before it. */
export function createScalarMonitor() {
  let latestValue: number | null = null;

  return {
    addReadings(readings: readonly SensorReading[]) {
      for (const {values} of readings) {
        if (Number.isFinite(values[0])) {
          latestValue = values[0];
        }
      }
    },
    getReading: () => latestValue,
  };
}
