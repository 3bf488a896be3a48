export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats as m:ss, rounding up so that 0:00 shows only at expiry. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** Formats as "3.1 s" under a minute, and as "1 min 5 s" from there. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / SECOND_MS);
  return totalSeconds < 60
    ? `${(durationMs / SECOND_MS).toFixed(1)} s`
    : `${Math.floor(totalSeconds / 60)} min ${totalSeconds % 60} s`;
}
