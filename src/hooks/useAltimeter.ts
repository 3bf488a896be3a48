import {useEffect} from 'react';
import {
  createAltimeter,
  type AltimeterReading,
} from '../domain/location/altimeter';
import type {LocationFix} from '../ports/LocationPort';
import {useMeasurement} from './useMeasurement';
import {
  useMissingPermission,
  type MissingPermission,
} from './useMissingPermission';
import {useSensorStream} from './useSensorStream';

const SAMPLE_RATE_HZ = 2;

export interface AltimeterState {
  /** `unavailable` also covers a device without a barometer. */
  status: 'available' | 'failed' | MissingPermission['status'];
  reading: AltimeterReading | null;
  /** Requests the permission, opens the system settings or restarts the sensor. */
  recover(): void;
}

/** Measures barometric altitude, calibrated by each good `fix`. It raises no dialog by itself. */
export function useAltimeter(fix: LocationFix | null): AltimeterState {
  const missingPermission = useMissingPermission('motion');
  const {measurement, reading, schedulePublish} =
    useMeasurement(createAltimeter);
  const {status, retry} = useSensorStream({
    kind: 'barometer',
    rateHz: SAMPLE_RATE_HZ,
    isEnabled: missingPermission === null,
    onReadings(readings) {
      measurement.addPressureReadings(readings, Date.now());
      schedulePublish();
    },
  });

  useEffect(() => {
    if (fix !== null) {
      measurement.addFix(fix, Date.now());
      schedulePublish();
    }
  }, [fix, measurement, schedulePublish]);

  if (status === 'missing') {
    return {status: 'unavailable', reading: null, recover: retry};
  }
  if (missingPermission !== null) {
    return {...missingPermission, reading: null};
  }
  return {
    status,
    reading: status === 'failed' ? null : reading,
    recover: retry,
  };
}
