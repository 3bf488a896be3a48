type Callback = () => void;

interface Batch {
  callbacks: Set<Callback>;
  timeout: ReturnType<typeof setTimeout>;
}

const batchesByIntervalMs = new Map<number, Batch>();

function startBatch(intervalMs: number): Batch {
  const callbacks = new Set<Callback>();
  const timeout = setTimeout(() => {
    batchesByIntervalMs.delete(intervalMs);
    callbacks.forEach(callback => callback());
  }, intervalMs);
  const batch = {callbacks, timeout};
  batchesByIntervalMs.set(intervalMs, batch);
  return batch;
}

/**
 * Calls `callback` once, within `intervalMs`. Callbacks of one interval share a
 * timer, so React renders all of a screen's readings in one commit.
 */
export function scheduleCallback(callback: Callback, intervalMs: number) {
  const batch = batchesByIntervalMs.get(intervalMs) ?? startBatch(intervalMs);
  batch.callbacks.add(callback);
}

export function cancelCallback(callback: Callback, intervalMs: number) {
  const batch = batchesByIntervalMs.get(intervalMs);
  batch?.callbacks.delete(callback);
  if (batch?.callbacks.size === 0) {
    clearTimeout(batch.timeout);
    batchesByIntervalMs.delete(intervalMs);
  }
}
