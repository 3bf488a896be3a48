import type {Vector3} from '../sensors/vector';
import {SECOND_MS} from '../time';

const CUTOFF_HZ = 0.5;
const TIME_CONSTANT_MS = SECOND_MS / (2 * Math.PI * CUTOFF_HZ);

/** Returns a first-order high-pass filter for one continuous run of samples. */
export function createGravityFilter() {
  const gravity = [0, 0, 0];
  let sampleCount = 0;

  function filterAxis(axisIndex: number, value: number, weight: number) {
    const difference = value - gravity[axisIndex];
    gravity[axisIndex] += weight * difference;
    // Subtracting the mean of the old and new estimates gives a passband gain of 1.
    return sampleCount === 1 ? 0 : difference * (1 - weight / 2);
  }

  return function removeGravity(vector: Vector3, intervalMs: number): Vector3 {
    sampleCount += 1;
    // A cumulative mean at first, which converges sooner than the filter would.
    const weight = Math.max(
      1 / sampleCount,
      intervalMs / (TIME_CONSTANT_MS + intervalMs / 2),
    );
    return [
      filterAxis(0, vector[0], weight),
      filterAxis(1, vector[1], weight),
      filterAxis(2, vector[2], weight),
    ];
  };
}
