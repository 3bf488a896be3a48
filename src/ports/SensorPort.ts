import type {Unsubscribe} from './Unsubscribe';

export type SensorKind =
  | 'accelerometer'
  | 'gyroscope'
  | 'magnetometer'
  | 'barometer'
  | 'light'
  | 'proximity';

export interface SensorReading {
  /**
   * Vectors are [x, y, z] on Android's axes: accelerometer in m/s² including
   * gravity, gyroscope in rad/s, magnetometer in µT. Scalars have one element:
   * barometer in hPa, light in lux, proximity 1 when near and 0 when far.
   */
  values: readonly number[];
  /** Hardware time from an arbitrary origin, which the vector sensors share. */
  timestampMs: number;
  /** Magnetometer only: 0 (unreliable) to 3 (high). */
  accuracy: number | null;
}

export interface SensorListener {
  /** Receives a non-empty batch, oldest first. */
  onReadings(readings: readonly SensorReading[]): void;
  /** The sensor failed to start or stopped delivering. */
  onError(): void;
}

export interface SensorPort {
  /** True on iOS, where the screen turns off while the sensor is covered. */
  readonly proximityBlanksScreen: boolean;
  isAvailable(kind: SensorKind): boolean;
  /**
   * Supports one stream per kind. `rateHz` is a hint of at most 200; light and
   * proximity report only on change.
   */
  start(
    kind: SensorKind,
    rateHz: number,
    listener: SensorListener,
  ): Unsubscribe;
}
