import {createStore} from 'zustand/vanilla';
import {cancelCallback, scheduleCallback} from './publishScheduler';

/**
 * Publishes the result of `computeReading` at most once per `intervalMs`, so a
 * measurement can process every sample while React sees few updates.
 */
export function createReadingStore<Reading>(
  computeReading: () => Reading,
  intervalMs: number,
) {
  const store = createStore(() => ({reading: computeReading()}));

  function cancelPublish() {
    cancelCallback(publish, intervalMs);
  }

  function publish() {
    cancelPublish();
    store.setState({reading: computeReading()});
  }

  return {
    ...store,
    publish,
    cancelPublish,
    schedulePublish: () => scheduleCallback(publish, intervalMs),
  };
}
