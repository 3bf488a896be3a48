import type {LocationFix} from '../../src/ports/LocationPort';

/** A good, current fix in California, where the declination was 13° east in 2026. */
export function createFix(changes: Partial<LocationFix> = {}): LocationFix {
  return {
    latitudeDeg: 38.3,
    longitudeDeg: -122.7,
    accuracyM: 4,
    altitudeM: 30,
    altitudeAccuracyM: 5,
    timestampMs: Date.now(),
    ...changes,
  };
}
