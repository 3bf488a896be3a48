import type {SensorReading} from '../../src/ports/SensorPort';
import {createReadings} from './sensorReadings';

export const GRAVITY_MPS2 = 9.80665;

/** Gives a sensor's values at a time in seconds. */
export type MotionSignal = (timeSec: number) => readonly number[];

export function computeSine(frequencyHz: number, timeSec: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

/** A phone face up under a constant vertical force. */
export function createForce(forceG: number): MotionSignal {
  return () => [0, 0, forceG * GRAVITY_MPS2];
}

/** A phone face up on a surface that vibrates vertically. */
export function createVibration(
  frequencyHz: number,
  amplitudeMps2 = 1,
): MotionSignal {
  return timeSec => [
    0,
    0,
    GRAVITY_MPS2 + amplitudeMps2 * computeSine(frequencyHz, timeSec),
  ];
}

export function sampleSignal(
  signal: MotionSignal,
  options: Parameters<typeof createReadings>[1],
): SensorReading[] {
  return createReadings([], options).map(reading => ({
    ...reading,
    values: signal(reading.timestampMs / 1000),
  }));
}
