import {createStore} from 'zustand/vanilla';
import {
  addToBatch,
  BATCH_INTERVAL_MS,
  removeFromBatch,
} from './publishScheduler';

/**
 * Publishes the result of `computeReading` about once per `intervalMs`, and at
 * most once per `BATCH_INTERVAL_MS`, so a measurement can process every sample
 * while React sees few updates.
 */
export function createReadingStore<Reading>(
  computeReading: () => Reading,
  intervalMs = BATCH_INTERVAL_MS,
) {
  const store = createStore(() => ({reading: computeReading()}));
  const delayMs = intervalMs - BATCH_INTERVAL_MS;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function cancelPublish() {
    clearTimeout(timeout);
    timeout = undefined;
    removeFromBatch(publish);
  }

  function publish() {
    cancelPublish();
    store.setState({reading: computeReading()});
  }

  function schedulePublish() {
    if (delayMs > 0) {
      timeout ??= setTimeout(() => addToBatch(publish), delayMs);
    } else {
      addToBatch(publish);
    }
  }

  return {...store, publish, cancelPublish, schedulePublish};
}
