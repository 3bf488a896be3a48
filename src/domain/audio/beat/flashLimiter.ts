export const FLASH_DURATION_MS = 50;
const MIN_FLASH_GAP_MS = 50;

/**
 * Returns a function that accepts or rejects a flash starting at `startMs`. A
 * flash and the gap after it last 100 ms, so at most 10 fit in a second.
 */
export function createFlashLimiter() {
  let previousStartMs = -Infinity;

  return function acceptFlash(startMs: number): boolean {
    if (startMs - previousStartMs < FLASH_DURATION_MS + MIN_FLASH_GAP_MS) {
      return false;
    }
    previousStartMs = startMs;
    return true;
  };
}
