/** 15 updates a second, which leaves headroom under the limit of 20 commits. */
export const BATCH_INTERVAL_MS = 66;

let pendingCallbacks = new Set<() => void>();
let timeout: ReturnType<typeof setTimeout> | undefined;

function runBatch() {
  const callbacks = pendingCallbacks;
  pendingCallbacks = new Set();
  callbacks.forEach(callback => callback());
}

/**
 * Calls `callback` once, within `BATCH_INTERVAL_MS`. All callbacks share one
 * timer, so React renders any number of readings in one commit.
 */
export function addToBatch(callback: () => void) {
  if (pendingCallbacks.size === 0) {
    timeout = setTimeout(runBatch, BATCH_INTERVAL_MS);
  }
  pendingCallbacks.add(callback);
}

export function removeFromBatch(callback: () => void) {
  pendingCallbacks.delete(callback);
  if (pendingCallbacks.size === 0) {
    clearTimeout(timeout);
  }
}
