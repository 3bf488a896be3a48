import {createCompass} from '../../src/domain/compass/compass';
import type {SensorReading} from '../../src/ports/SensorPort';

type CompassSensor = 'accelerometer' | 'gyroscope' | 'magnetometer';
export type CompassStreams = Record<CompassSensor, SensorReading[]>;

export const DELIVERY_ORDERS: CompassSensor[][] = [
  ['accelerometer', 'gyroscope', 'magnetometer'],
  ['accelerometer', 'magnetometer', 'gyroscope'],
  ['gyroscope', 'accelerometer', 'magnetometer'],
  ['gyroscope', 'magnetometer', 'accelerometer'],
  ['magnetometer', 'accelerometer', 'gyroscope'],
  ['magnetometer', 'gyroscope', 'accelerometer'],
];

function dequeueBatch(queue: SensorReading[], endMs: number) {
  const endIndex = queue.findIndex(({timestampMs}) => timestampMs > endMs);
  return queue.splice(0, endIndex === -1 ? queue.length : endIndex);
}

/**
 * Feeds a compass in rounds of `batchLength` magnetometer samples. In a round,
 * each sensor in `order` delivers its readings up to that time as one batch.
 * Returns the magnetic heading after each round.
 */
export function replayCompass(
  streams: CompassStreams,
  {batchLength = 1, order = DELIVERY_ORDERS[0]} = {},
): (number | null)[] {
  const compass = createCompass();
  const listeners = {
    accelerometer: compass.addAccelerometerReadings,
    gyroscope: compass.addGyroscopeReadings,
    magnetometer: compass.addMagnetometerReadings,
  };
  const queues = structuredClone(streams);

  return streams.magnetometer
    .filter((_, index) => (index + 1) % batchLength === 0)
    .map(({timestampMs}) => {
      for (const kind of order) {
        const batch = dequeueBatch(queues[kind], timestampMs);
        if (batch.length > 0) {
          listeners[kind](batch);
        }
      }
      return compass.getReading()?.magneticHeadingDeg ?? null;
    });
}
