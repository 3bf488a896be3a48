import {createStore} from 'zustand/vanilla';

/**
 * Publishes the result of `computeReading` at most once per `intervalMs`, so a
 * measurement can process every sample while React sees few updates.
 */
export function createReadingStore<Reading>(
  computeReading: () => Reading,
  intervalMs: number,
) {
  const store = createStore(() => ({reading: computeReading()}));
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function cancelPublish() {
    clearTimeout(timeout);
    timeout = undefined;
  }

  function publish() {
    cancelPublish();
    store.setState({reading: computeReading()});
  }

  return {
    ...store,
    publish,
    cancelPublish,
    schedulePublish() {
      timeout ??= setTimeout(publish, intervalMs);
    },
  };
}
