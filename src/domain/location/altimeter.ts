import type {LocationFix} from '../../ports/LocationPort';
import type {SensorReading} from '../../ports/SensorPort';
import {HOUR_MS, SECOND_MS} from '../time';
import {isFixStale} from './locationFix';

// The barometric formula of the standard atmosphere.
const STANDARD_PRESSURE_HPA = 1013.25;
const ALTITUDE_SCALE_M = 44330;
const PRESSURE_EXPONENT = 0.1903;

const MAX_ALTITUDE_ACCURACY_M = 20;
const MAX_PRESSURE_AGE_MS = 10 * SECOND_MS;
/** Weather moves a barometric altitude by about 10 m in an hour. */
const DRIFT_VARIANCE_M2_PER_MS = 10 ** 2 / HOUR_MS;

export interface AltimeterReading {
  pressureHpa: number;
  altitudeM: number;
  /** False while `altitudeM` assumes the standard pressure at sea level. */
  isCalibrated: boolean;
}

/** An estimate of the pressure at sea level. */
interface Reference {
  pressureHpa: number;
  varianceM2: number;
  timestampMs: number;
}

function computeAltitudeM(pressureHpa: number, referenceHpa: number): number {
  return (
    ALTITUDE_SCALE_M * (1 - (pressureHpa / referenceHpa) ** PRESSURE_EXPONENT)
  );
}

/** Returns the pressure at `altitudeM` as a fraction of that at sea level. */
export function computePressureRatio(altitudeM: number): number {
  return (1 - altitudeM / ALTITUDE_SCALE_M) ** (1 / PRESSURE_EXPONENT);
}

/** Returns null unless `fix` has an altitude of known, sufficient accuracy. */
function measureReference(
  {altitudeM, altitudeAccuracyM, timestampMs}: LocationFix,
  pressureHpa: number,
): Reference | null {
  if (
    altitudeM === null ||
    altitudeM >= ALTITUDE_SCALE_M ||
    altitudeAccuracyM === null ||
    altitudeAccuracyM > MAX_ALTITUDE_ACCURACY_M
  ) {
    return null;
  }
  return {
    pressureHpa: pressureHpa / computePressureRatio(altitudeM),
    varianceM2: altitudeAccuracyM ** 2,
    timestampMs,
  };
}

/** One step of a scalar Kalman filter, which averages out the noise of GPS. */
function mergeReferences(previous: Reference, next: Reference): Reference {
  const elapsedMs = Math.abs(next.timestampMs - previous.timestampMs);
  const varianceM2 = previous.varianceM2 + elapsedMs * DRIFT_VARIANCE_M2_PER_MS;
  const gain = varianceM2 / (varianceM2 + next.varianceM2);
  return {
    pressureHpa:
      previous.pressureHpa + gain * (next.pressureHpa - previous.pressureHpa),
    varianceM2: (1 - gain) * varianceM2,
    timestampMs: next.timestampMs,
  };
}

/** Derives altitude from pressure, with a reference that GPS calibrates. */
export function createAltimeter() {
  let pressure: {valueHpa: number; receivedAtMs: number} | null = null;
  let pendingFix: LocationFix | null = null;
  let reference: Reference | null = null;

  /** Uses each fix once, as soon as there is a current pressure to pair it with. */
  function calibrateReference(nowMs: number) {
    if (
      pendingFix === null ||
      pressure === null ||
      isFixStale(pendingFix, nowMs) ||
      nowMs - pressure.receivedAtMs > MAX_PRESSURE_AGE_MS
    ) {
      return;
    }
    const measured = measureReference(pendingFix, pressure.valueHpa);
    pendingFix = null;
    if (measured !== null) {
      reference = reference ? mergeReferences(reference, measured) : measured;
    }
  }

  return {
    addPressureReadings(readings: readonly SensorReading[], nowMs: number) {
      for (const {values} of readings) {
        const [valueHpa] = values;
        if (Number.isFinite(valueHpa) && valueHpa > 0) {
          pressure = {valueHpa, receivedAtMs: nowMs};
        }
      }
      calibrateReference(nowMs);
    },

    addFix(fix: LocationFix, nowMs: number) {
      pendingFix = fix;
      calibrateReference(nowMs);
    },

    getReading(): AltimeterReading | null {
      return (
        pressure && {
          pressureHpa: pressure.valueHpa,
          altitudeM: computeAltitudeM(
            pressure.valueHpa,
            reference?.pressureHpa ?? STANDARD_PRESSURE_HPA,
          ),
          isCalibrated: reference !== null,
        }
      );
    },
  };
}
