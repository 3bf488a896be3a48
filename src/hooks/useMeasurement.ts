import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {createReadingStore} from '../stores/readingStore';

/**
 * As `useMeasurement`, but the caller does not re-render with each reading:
 * only the components that subscribe to `store` do.
 */
export function useMeasurementStore<Measurement, Reading>(
  createMeasurement: () => Measurement & {getReading(): Reading},
  intervalMs?: number,
) {
  const [measurement] = useState(createMeasurement);
  const [store] = useState(() =>
    createReadingStore(() => measurement.getReading(), intervalMs),
  );

  useEffect(() => store.cancelPublish, [store]);

  return {measurement, store};
}

/**
 * Owns one domain measurement for the life of the screen. Feed samples to
 * `measurement` and call `schedulePublish`; `reading` then follows about once
 * per `intervalMs`, by default 15 times a second. Call `publish` to show a
 * user's action at once.
 */
export function useMeasurement<Measurement, Reading>(
  createMeasurement: () => Measurement & {getReading(): Reading},
  intervalMs?: number,
) {
  const {measurement, store} = useMeasurementStore<Measurement, Reading>(
    createMeasurement,
    intervalMs,
  );

  return {
    measurement,
    reading: useStore(store, state => state.reading),
    publish: store.publish,
    schedulePublish: store.schedulePublish,
  };
}
