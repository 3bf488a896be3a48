import type {LocationFix} from '../../ports/LocationPort';
import {SECOND_MS} from '../time';

const MAX_FIX_AGE_MS = 30 * SECOND_MS;

export function isFixStale(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.timestampMs > MAX_FIX_AGE_MS;
}
