import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {createReadingStore} from '../stores/readingStore';

/** 15 updates a second, which leaves headroom under the limit of 20 commits. */
const DEFAULT_INTERVAL_MS = 66;

/**
 * As `useMeasurement`, but the caller does not re-render with each reading:
 * only the components that subscribe to `store` do.
 */
export function useMeasurementStore<Measurement, Reading>(
  createMeasurement: () => Measurement & {getReading(): Reading},
  intervalMs = DEFAULT_INTERVAL_MS,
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
 * `measurement` and call `schedulePublish`; `reading` then follows at most once
 * per `intervalMs`. Call `publish` to show a user's action at once.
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
