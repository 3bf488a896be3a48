import {Platform} from 'react-native';
import {STANDARD_GRAVITY_MPS2} from '../domain/sensors/vector';
import {SECOND_MS} from '../domain/time';
import type {SensorKind, SensorReading} from '../ports/SensorPort';

/** Timestamp, x, y, z and accuracy. */
const SAMPLE_LENGTH = 5;
const NANOSECONDS_PER_MS = 1e6;
const HPA_PER_KPA = 10;
/** Limits "near" for the Android sensors that measure beyond a few centimetres. */
const MAX_NEAR_DISTANCE_CM = 5;

function convertAndroidValues(kind: SensorKind, axes: number[]): number[] {
  switch (kind) {
    case 'proximity': {
      const [distanceCm, rangeCm] = axes;
      return [distanceCm < Math.min(rangeCm, MAX_NEAR_DISTANCE_CM) ? 1 : 0];
    }
    case 'barometer':
    case 'light':
      return [axes[0]];
    default:
      return axes;
  }
}

function convertIosValues(kind: SensorKind, axes: number[]): number[] {
  switch (kind) {
    case 'accelerometer':
      // Core Motion reports g, with the opposite sign to Android.
      return axes.map(valueG => valueG * -STANDARD_GRAVITY_MPS2);
    case 'barometer':
      return [axes[0] * HPA_PER_KPA];
    case 'proximity':
      return [axes[0]];
    default:
      return axes;
  }
}

function convertSample(kind: SensorKind, sample: number[]): SensorReading {
  const [timestamp, x, y, z, accuracy] = sample;
  const reading =
    Platform.OS === 'ios'
      ? {
          values: convertIosValues(kind, [x, y, z]),
          timestampMs: timestamp * SECOND_MS,
          // Core Motion's scale is -1 to 2.
          accuracy: accuracy + 1,
        }
      : {
          values: convertAndroidValues(kind, [x, y, z]),
          timestampMs: timestamp / NANOSECONDS_PER_MS,
          // SENSOR_STATUS_NO_CONTACT is -1.
          accuracy: Math.max(0, accuracy),
        };
  return kind === 'magnetometer' ? reading : {...reading, accuracy: null};
}

/** Converts a native batch to the units and axes of `SensorReading`. */
export function convertSamples(
  kind: SensorKind,
  samples: number[],
): SensorReading[] {
  const readings: SensorReading[] = [];
  for (let offset = 0; offset < samples.length; offset += SAMPLE_LENGTH) {
    const sample = samples.slice(offset, offset + SAMPLE_LENGTH);
    readings.push(convertSample(kind, sample));
  }
  return readings;
}
