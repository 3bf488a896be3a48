import type {LocationFix} from '../../ports/LocationPort';
import {formatNumber} from '../text/formatNumber';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../time';

export type LengthUnit = 'm' | 'ft';

const METERS_PER_UNIT: Record<LengthUnit, number> = {m: 1, ft: 0.3048};
/** Five decimals of a degree resolve about one metre. */
const COORDINATE_DIGITS = 5;

/** Formats as a whole number of `unit`, without the unit's symbol. */
export function formatLength(lengthM: number | null, unit: LengthUnit): string {
  return formatNumber(
    lengthM === null ? null : lengthM / METERS_PER_UNIT[unit],
  );
}

export function formatCoordinates(fix: LocationFix): string {
  return [fix.latitudeDeg, fix.longitudeDeg]
    .map(angleDeg => formatNumber(angleDeg, COORDINATE_DIGITS))
    .join(', ');
}

export function formatFixAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) {
    return `${Math.floor(ageMs / SECOND_MS)} s ago`;
  }
  return ageMs < HOUR_MS
    ? `${Math.floor(ageMs / MINUTE_MS)} min ago`
    : `${Math.floor(ageMs / HOUR_MS)} h ago`;
}

export function formatSharedLocation(
  fix: LocationFix,
  unit: LengthUnit,
): string {
  // Map apps parse the ASCII hyphen, not the minus sign that the screen shows.
  const latitude = fix.latitudeDeg.toFixed(COORDINATE_DIGITS);
  const longitude = fix.longitudeDeg.toFixed(COORDINATE_DIGITS);
  const [date, time] = new Date(fix.timestampMs).toISOString().split(/[T.]/);

  return [
    `My location: ${latitude}, ${longitude}`,
    `Accuracy: within ${formatLength(fix.accuracyM, unit)} ${unit}`,
    ...(fix.altitudeM === null
      ? []
      : [`Altitude: ${formatLength(fix.altitudeM, unit)} ${unit}`]),
    `Time: ${date} ${time} UTC`,
  ].join('\n');
}
