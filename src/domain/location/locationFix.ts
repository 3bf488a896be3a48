import type {LocationFix} from '../../ports/LocationPort';
import {SECOND_MS} from '../time';

const MAX_FIX_AGE_MS = 30 * SECOND_MS;

export function isFixStale(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.timestampMs > MAX_FIX_AGE_MS;
}

export interface FixReading {
  /** The latest fix, which outlives a loss of signal. */
  fix: LocationFix | null;
  /** The age of `fix` once it is stale, and null before that. */
  staleAgeMs: number | null;
}

export function createFixTracker() {
  let reading: FixReading = {fix: null, staleAgeMs: null};

  function setFix(fix: LocationFix, nowMs: number) {
    const staleAgeMs = isFixStale(fix, nowMs) ? nowMs - fix.timestampMs : null;
    reading = {fix, staleAgeMs};
  }

  return {
    setFix,
    updateAge(nowMs: number) {
      if (reading.fix !== null && isFixStale(reading.fix, nowMs)) {
        setFix(reading.fix, nowMs);
      }
    },
    getReading: () => reading,
  };
}
