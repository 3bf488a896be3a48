import type {SensorReading} from '../../src/ports/SensorPort';

interface ReadingOptions {
  startMs?: number;
  durationMs?: number;
  rateHz?: number;
  accuracy?: number | null;
}

/** Returns a batch of readings that all hold `values`. */
export function createReadings(
  values: readonly number[],
  {
    startMs = 0,
    durationMs = 2000,
    rateHz = 50,
    accuracy = null,
  }: ReadingOptions = {},
): SensorReading[] {
  const intervalMs = 1000 / rateHz;
  return Array.from({length: durationMs / intervalMs}, (_, index) => ({
    values,
    timestampMs: startMs + index * intervalMs,
    accuracy,
  }));
}
