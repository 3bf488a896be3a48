import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import type {LevelReading} from '../domain/level/level';
import {createLevelOffsets, getZeroTilt} from '../domain/level/levelOffsets';
import type {Tilt} from '../domain/sensors/orientation';
import {calibrationEntity} from '../storage/calibration';
import {useIsScreenActive} from './useIsScreenActive';
import {useStoredEntity} from './useStoredEntity';
import {useStores} from './useStores';

/** The press rocks the phone, so the zero is sampled after this delay. */
const SETTLING_DELAY_MS = 1200;

/** Stores or resets the zero of the current placement. Each change can be undone. */
export function useLevelCalibration(reading: LevelReading | null) {
  const {notices} = useStores();
  const calibration = useStoredEntity(calibrationEntity);
  const isScreenActive = useIsScreenActive();
  const [isCalibrating, setIsCalibrating] = useState(false);
  const startCalibration = useCallback(() => setIsCalibrating(true), []);

  function storeZeroTilt(zeroTilt: Tilt, message: string) {
    if (reading === null) {
      return;
    }
    const {placement} = reading;
    const previousTilt = getZeroTilt(calibration.value, placement);
    calibration.merge(createLevelOffsets(zeroTilt, placement));
    notices.show(message, {
      label: 'Undo',
      onPress: () =>
        calibration.merge(createLevelOffsets(previousTilt, placement)),
    });
  }

  const finishCalibration = useEffectEvent(() => {
    setIsCalibrating(false);
    if (reading !== null) {
      storeZeroTilt(reading.rawTilt, 'This surface is now zero');
    }
  });

  useEffect(() => {
    if (!isScreenActive) {
      setIsCalibrating(false);
    } else if (isCalibrating) {
      const timeout = setTimeout(() => finishCalibration(), SETTLING_DELAY_MS);
      return () => clearTimeout(timeout);
    }
  }, [isCalibrating, isScreenActive]);

  return {
    isCalibrating,
    startCalibration,
    resetCalibration: () =>
      storeZeroTilt({pitchDeg: 0, rollDeg: 0}, 'Zero reset'),
  };
}
