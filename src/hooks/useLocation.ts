import {useEffect, useState} from 'react';
import {isFixStale} from '../domain/location/locationFix';
import {SECOND_MS} from '../domain/time';
import type {LocationFix} from '../ports/LocationPort';
import {useIsScreenActive} from './useIsScreenActive';
import {
  useMissingPermission,
  type MissingPermission,
} from './useMissingPermission';
import {useStores} from './useStores';

/** `disabled` means that the system's location service is off. */
type WatchStatus = 'watching' | 'disabled' | 'failed';

export interface LocationState {
  status: WatchStatus | MissingPermission['status'];
  /** The latest fix, which outlives a loss of signal. */
  fix: LocationFix | null;
  /** The age of `fix` once it is stale, and null before that. */
  staleAgeMs: number | null;
  /** Requests the permission, opens the system settings or restarts the watch. */
  recover(): void;
}

function useStaleAgeMs(fix: LocationFix | null, isEnabled: boolean) {
  const [staleAtMs, setStaleAtMs] = useState(0);

  useEffect(() => {
    if (fix === null || !isEnabled) {
      return;
    }
    const updateAge = () =>
      setStaleAtMs(isFixStale(fix, Date.now()) ? Date.now() : 0);
    updateAge();
    const interval = setInterval(updateAge, SECOND_MS);
    return () => clearInterval(interval);
  }, [fix, isEnabled]);

  return fix && isFixStale(fix, staleAtMs) ? staleAtMs - fix.timestampMs : null;
}

/** Watches the location while the screen is active. It raises no dialog by itself. */
export function useLocation({isEnabled = true} = {}): LocationState {
  const {services, permissions} = useStores();
  const missingPermission = useMissingPermission('location');
  const isScreenActive = useIsScreenActive();
  const isWatching = isEnabled && isScreenActive && missingPermission === null;
  const [status, setStatus] = useState<WatchStatus>('watching');
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [restartCount, setRestartCount] = useState(0);
  const staleAgeMs = useStaleAgeMs(fix, isWatching);

  useEffect(() => {
    if (!isWatching) {
      return;
    }
    setStatus('watching');
    return services.location.watch({
      onFix(nextFix) {
        setFix(nextFix);
        setStatus('watching');
      },
      onError(reason) {
        setStatus(reason === 'disabled' ? 'disabled' : 'failed');
        if (reason === 'denied') {
          permissions.refresh();
        }
      },
    });
  }, [services, permissions, isWatching, restartCount]);

  if (missingPermission !== null) {
    return {...missingPermission, fix: null, staleAgeMs: null};
  }
  const recover = () => setRestartCount(count => count + 1);
  return {status, fix, staleAgeMs, recover};
}
