import type {SensorKind, SensorReading} from '../ports/SensorPort';
import {useMeasurement} from './useMeasurement';
import {useSensorStream} from './useSensorStream';

/** The dashboard runs every sensor at once, so it samples and draws slowly. */
const SAMPLE_RATE_HZ = 20;
const UPDATE_INTERVAL_MS = 125;

interface SensorMonitor<Reading> {
  addReadings(readings: readonly SensorReading[]): void;
  getReading(): Reading;
}

/** Feeds one sensor to a monitor, for a card of the dashboard. */
export function useSensorMonitor<Reading>(
  kind: SensorKind,
  createMonitor: () => SensorMonitor<Reading>,
  isEnabled = true,
) {
  const {measurement, reading, schedulePublish} = useMeasurement(
    createMonitor,
    UPDATE_INTERVAL_MS,
  );
  const stream = useSensorStream({
    kind,
    rateHz: SAMPLE_RATE_HZ,
    isEnabled,
    onReadings(readings) {
      measurement.addReadings(readings);
      schedulePublish();
    },
  });

  return {...stream, reading};
}
