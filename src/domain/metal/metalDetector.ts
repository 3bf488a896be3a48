import type {SensorReading} from '../../ports/SensorPort';
import {clamp} from '../math/clamp';
import {createLowPassFilter} from '../sensors/lowPass';

/** Fast enough to catch a screw during a sweep. */
const LOW_PASS_ALPHA = 0.3;
/** A detection ends below this fraction of the threshold. */
const RELEASE_RATIO = 0.8;
const MAX_ALERT_INTERVAL_MS = 700;
const MIN_ALERT_INTERVAL_MS = 200;

/** `staleBaseline` means that the field has not matched the baseline since `restart`. */
export type MetalStatus = 'noBaseline' | 'staleBaseline' | 'clear' | 'detected';

interface MetalSettings {
  baselineUT: number | null;
  thresholdUT: number;
}

export interface MetalReading {
  status: MetalStatus;
  fieldUT: number;
  /** Signed, because steel can weaken the field; null without a usable baseline. */
  differenceUT: number | null;
  /** From 0 at the baseline, through 0.5 at the threshold, towards 1. */
  strength: number;
}

function classifyField(
  fieldUT: number,
  {baselineUT, thresholdUT}: MetalSettings,
  previousStatus: MetalStatus | undefined,
): MetalReading {
  if (baselineUT === null) {
    return {status: 'noBaseline', fieldUT, differenceUT: null, strength: 0};
  }
  const differenceUT = fieldUT - baselineUT;
  const ratio = Math.abs(differenceUT) / thresholdUT;
  const wasDetected = previousStatus === 'detected';
  const isDetected = ratio > (wasDetected ? RELEASE_RATIO : 1);
  if (isDetected && !wasDetected && previousStatus !== 'clear') {
    return {status: 'staleBaseline', fieldUT, differenceUT: null, strength: 0};
  }
  return {
    status: isDetected ? 'detected' : 'clear',
    fieldUT,
    differenceUT,
    strength: ratio / (1 + ratio),
  };
}

/** Alerts repeat in proportion to the difference, which helps to find its peak. */
function computeAlertIntervalMs(strength: number): number {
  return clamp(
    (MAX_ALERT_INTERVAL_MS * (1 - strength)) / strength,
    MIN_ALERT_INTERVAL_MS,
    MAX_ALERT_INTERVAL_MS,
  );
}

export function createMetalDetector() {
  let fieldFilter = createLowPassFilter(LOW_PASS_ALPHA);
  let reading: MetalReading | null = null;
  let previousAlertMs = -Infinity;

  return {
    addReadings(readings: readonly SensorReading[], settings: MetalSettings) {
      fieldFilter.addReadings(readings);
      const field = fieldFilter.getOutput();
      reading =
        field && classifyField(field.magnitude, settings, reading?.status);
    },

    /** Returns true if an alert is due at `nowMs`, and counts it as played. */
    consumeAlert(nowMs: number): boolean {
      const isDue =
        reading?.status === 'detected' &&
        nowMs - previousAlertMs >= computeAlertIntervalMs(reading.strength);
      if (isDue) {
        previousAlertMs = nowMs;
      }
      return isDue;
    },

    /** Resets the filter and the baseline's validation: the phone may have moved. */
    restart() {
      fieldFilter = createLowPassFilter(LOW_PASS_ALPHA);
      reading = null;
    },

    getReading: () => reading,
  };
}
