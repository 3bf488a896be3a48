import {useEffect, useState} from 'react';
import {
  createFixTracker,
  type FixReading,
} from '../domain/location/locationFix';
import {SECOND_MS} from '../domain/time';
import {useIsScreenActive} from './useIsScreenActive';
import {useMeasurement} from './useMeasurement';
import {
  useMissingPermission,
  type MissingPermission,
} from './useMissingPermission';
import {useStores} from './useStores';

/** `disabled` means that the system's location service is off. */
type WatchStatus = 'watching' | 'disabled' | 'failed';

export interface LocationState extends FixReading {
  status: WatchStatus | MissingPermission['status'];
  /** Requests the permission, opens the system settings or restarts the watch. */
  recover(): void;
}

/** Watches the location while the screen is active. It raises no dialog by itself. */
export function useLocation(): LocationState {
  const {services, permissions} = useStores();
  const missingPermission = useMissingPermission('location');
  const isWatching = useIsScreenActive() && missingPermission === null;
  const [status, setStatus] = useState<WatchStatus>('watching');
  const [restartCount, setRestartCount] = useState(0);
  const {measurement, reading, schedulePublish} =
    useMeasurement(createFixTracker);

  useEffect(() => {
    if (!isWatching) {
      return;
    }
    setStatus('watching');
    let hasError = false;
    return services.location.watch({
      onFix(fix) {
        measurement.setFix(fix, Date.now());
        schedulePublish();
        // Setting an unchanged state can still cost a React commit.
        if (hasError) {
          hasError = false;
          setStatus('watching');
        }
      },
      onError(reason) {
        hasError = true;
        setStatus(reason === 'disabled' ? 'disabled' : 'failed');
        if (reason === 'denied') {
          permissions.refreshStatuses();
        }
      },
    });
  }, [
    services,
    permissions,
    measurement,
    schedulePublish,
    isWatching,
    restartCount,
  ]);

  useEffect(() => {
    if (!isWatching) {
      return;
    }
    function updateAge() {
      measurement.updateAge(Date.now());
      schedulePublish();
    }
    updateAge();
    const interval = setInterval(updateAge, SECOND_MS);
    return () => clearInterval(interval);
  }, [measurement, schedulePublish, isWatching]);

  if (missingPermission !== null) {
    return {...missingPermission, fix: null, staleAgeMs: null};
  }
  const recover = () => setRestartCount(count => count + 1);
  return {...reading, status, recover};
}
