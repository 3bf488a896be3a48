import {magneticField, MODEL_EPOCH} from 'magvar';
import type {LocationFix} from '../../ports/LocationPort';
import {clamp} from '../math/clamp';

const METERS_PER_KM = 1000;
const NT_PER_UT = 1000;
/**
 * The model is valid for five years, and magvar extrapolates it linearly without
 * limit. This bounds the error from an outdated app or a wrong clock.
 */
const MAX_MODEL_AGE_YEARS = 10;

interface EarthField {
  /** The angle from true north to magnetic north, positive eastwards. */
  declinationDeg: number;
  magnitudeUT: number;
}

/** Evaluates the World Magnetic Model at the position and time of a fix. */
export function computeEarthField({
  latitudeDeg,
  longitudeDeg,
  altitudeM,
  timestampMs,
}: Omit<LocationFix, 'accuracyM' | 'altitudeAccuracyM'>): EarthField {
  const modelTimestampMs = clamp(
    timestampMs,
    Date.UTC(MODEL_EPOCH, 0),
    Date.UTC(MODEL_EPOCH + MAX_MODEL_AGE_YEARS, 0),
  );
  const field = magneticField(
    latitudeDeg,
    longitudeDeg,
    (altitudeM ?? 0) / METERS_PER_KM,
    new Date(modelTimestampMs),
  );
  return {declinationDeg: field.declination, magnitudeUT: field.f / NT_PER_UT};
}
