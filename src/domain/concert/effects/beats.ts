/** The last two beats on the effect's clock. `latestMs` can be in the near future. */
export interface Beats {
  latestMs: number;
  previousMs: number;
  count: number;
}

/** 120 BPM. */
const STEADY_PERIOD_MS = 500;
/** After this long without a beat, the steady tempo resumes. */
const BEAT_TIMEOUT_MS = 1500;
/** WCAG 2.3.1 allows three flashes a second. */
const MIN_PULSE_INTERVAL_MS = 334;
const ATTACK_MS = 70;
const DECAY_MS = 430;

export const NO_BEATS: Beats = {
  latestMs: -BEAT_TIMEOUT_MS,
  previousMs: -BEAT_TIMEOUT_MS,
  count: 0,
};

/** Rises to 1 in `ATTACK_MS`, then decays to 0. It is 0 before the start. */
export function getPulseEnvelope(elapsedMs: number): number {
  'worklet';
  return elapsedMs < ATTACK_MS
    ? Math.sin((Math.PI / 2) * Math.max(0, elapsedMs / ATTACK_MS))
    : Math.max(0, 1 - (elapsedMs - ATTACK_MS) / DECAY_MS) ** 2;
}

/** Returns the envelope of the beats alone, without the steady tempo. */
export function getBeatLevel(timeMs: number, beats: Beats): number {
  'worklet';
  return Math.max(
    getPulseEnvelope(timeMs - beats.latestMs),
    getPulseEnvelope(timeMs - beats.previousMs),
  );
}

/** Returns the start of the pulse at `timeMs`: `beatMs`, or a later steady one. */
export function getPulseStartMs(timeMs: number, beatMs: number): number {
  'worklet';
  const steadyDurationMs = timeMs - beatMs - BEAT_TIMEOUT_MS;
  return steadyDurationMs < 0
    ? beatMs
    : timeMs - (steadyDurationMs % STEADY_PERIOD_MS);
}

/** Adds a beat at `beatMs`, unless that would exceed three pulses a second. */
export function addBeat(beats: Beats, beatMs: number): Beats {
  'worklet';
  if (beatMs - beats.latestMs < MIN_PULSE_INTERVAL_MS) {
    return beats;
  }
  // A steady pulse that has just started counts as this beat.
  const pulseStartMs = getPulseStartMs(beatMs, beats.latestMs);
  const isPulseRecent = beatMs - pulseStartMs < MIN_PULSE_INTERVAL_MS;
  return {
    latestMs: isPulseRecent ? pulseStartMs : beatMs,
    previousMs: beats.latestMs,
    count: beats.count + 1,
  };
}
