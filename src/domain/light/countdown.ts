import {MINUTE_MS} from '../time';

/** 0 disables the timer. */
export const TIMER_OPTIONS_MIN = [0, 5, 10, 15, 30] as const;

export type TimerMin = (typeof TIMER_OPTIONS_MIN)[number];

export interface Countdown {
  durationMin: TimerMin;
  /** Unix time in ms. */
  endsAt: number;
}

export function createCountdown(
  durationMin: TimerMin,
  nowMs: number,
): Countdown | null {
  return durationMin === 0
    ? null
    : {durationMin, endsAt: nowMs + durationMin * MINUTE_MS};
}
