import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../time';

/** NIOSH recommends at most 8 hours a day at 85 dBA, halved for every 3 dB more. */
const CRITERION_LEVEL_DBA = 85;
const CRITERION_DURATION_MS = 8 * HOUR_MS;
const EXCHANGE_RATE_DB = 3;

export const BAND_THRESHOLDS_DB = {loud: 70, harmful: 85, dangerous: 100};

export type SoundBand = 'safe' | keyof typeof BAND_THRESHOLDS_DB;

export function classifyLevel(levelDb: number): SoundBand {
  if (levelDb >= BAND_THRESHOLDS_DB.dangerous) {
    return 'dangerous';
  }
  if (levelDb >= BAND_THRESHOLDS_DB.harmful) {
    return 'harmful';
  }
  return levelDb >= BAND_THRESHOLDS_DB.loud ? 'loud' : 'safe';
}

export function computeSafeExposureMs(levelDbA: number): number {
  const halvingCount = (levelDbA - CRITERION_LEVEL_DBA) / EXCHANGE_RATE_DB;
  return CRITERION_DURATION_MS / 2 ** halvingCount;
}

function formatCount(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

/** Rounds down, to one second at least, because the duration is a limit. */
export function formatExposure(durationMs: number): string {
  if (durationMs >= HOUR_MS) {
    return formatCount(Math.floor((2 * durationMs) / HOUR_MS) / 2, 'hour');
  }
  if (durationMs >= MINUTE_MS) {
    return formatCount(Math.floor(durationMs / MINUTE_MS), 'minute');
  }
  return formatCount(Math.max(1, Math.floor(durationMs / SECOND_MS)), 'second');
}
