import type {Unsubscribe} from './Unsubscribe';

export interface LocationFix {
  latitudeDeg: number;
  longitudeDeg: number;
  accuracyM: number;
  /** Height above mean sea level, or null if the fix has none. */
  altitudeM: number | null;
  altitudeAccuracyM: number | null;
  /** Unix time of the fix. */
  timestampMs: number;
}

export interface LocationListener {
  onFix(fix: LocationFix): void;
  /** `disabled` means that the system's location service is off. */
  onError(reason: 'denied' | 'disabled' | 'failed'): void;
}

export interface LocationPort {
  watch(listener: LocationListener): Unsubscribe;
}
