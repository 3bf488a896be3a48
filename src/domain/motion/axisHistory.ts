import {findAmplitude} from '../plot/plotScale';
import {createSignalHistory} from '../plot/signalHistory';
import type {Vector3} from '../sensors/vector';

/** What the X/Y/Z plot draws. */
export interface AxisTrace {
  /** The x, y and z values, oldest first. */
  series: readonly Float64Array[];
  latest: Vector3;
  /** The absolute value that an automatic scale must reach. */
  amplitude: number;
}

/** Records the latest `durationMs` of a vector, at any sample rate. */
export function createAxisHistory({durationMs = 5000, pointCount = 125} = {}) {
  const history = createSignalHistory(3, pointCount);
  const pointDurationMs = durationMs / pointCount;
  let pointAgeMs = 0;
  let latest: Vector3 | null = null;

  return {
    /** An interruption, where `intervalMs` is null, takes no time in the trace. */
    addSample(vector: Vector3, intervalMs: number | null) {
      pointAgeMs += intervalMs ?? 0;
      while (pointAgeMs >= pointDurationMs) {
        history.startPoint();
        pointAgeMs -= pointDurationMs;
      }
      history.addSample(vector);
      latest = vector;
    },

    /** Returns null before the first sample. */
    getTrace(): AxisTrace | null {
      const series = history.getReading();
      return latest && {series, latest, amplitude: findAmplitude(series)};
    },
  };
}
