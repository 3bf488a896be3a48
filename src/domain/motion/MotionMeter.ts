import type {SensorReading} from '../../ports/SensorPort';

/** The measurement behind G-Force, Gyroscope or Vibration. */
export interface MotionMeter<Reading> {
  addReadings(readings: readonly SensorReading[]): void;
  /** Returns null before the first valid sample. */
  getReading(): Reading | null;
  /** Restarts the statistics from the latest sample. */
  resetStatistics(): void;
}
