import {useEffect, useState} from 'react';
import {createLevel} from '../domain/level/level';
import {LOW_PASS_RATE_HZ} from '../domain/sensors/lowPass';
import {calibrationEntity} from '../storage/calibration';
import {useAnnouncement} from './useAnnouncement';
import {useMeasurement} from './useMeasurement';
import {useSensorStream} from './useSensorStream';
import {useStoredEntity} from './useStoredEntity';
import {useStores} from './useStores';

/** Measures tilt from the stored zero, and signals each arrival at level. */
export function useLevel() {
  const {haptics} = useStores().services;
  const calibration = useStoredEntity(calibrationEntity);
  const [isHeld, setIsHeld] = useState(false);
  const {measurement, reading, schedulePublish} = useMeasurement(createLevel);
  const stream = useSensorStream({
    kind: 'accelerometer',
    rateHz: LOW_PASS_RATE_HZ,
    isEnabled: calibration.isLoaded && !isHeld,
    onReadings(readings) {
      measurement.addReadings(readings, calibration.value);
      schedulePublish();
    },
  });
  const isLevel = reading?.isLevel;

  useAnnouncement(isLevel ? 'Level' : null);
  useEffect(() => {
    if (isLevel) {
      haptics.playTick();
    }
  }, [isLevel, haptics]);

  return {stream, reading, isHeld, setIsHeld};
}
