import {useEffect} from 'react';
import {createMetalDetector} from '../domain/metal/metalDetector';
import {LOW_PASS_RATE_HZ} from '../domain/sensors/lowPass';
import {calibrationEntity} from '../storage/calibration';
import {toolPreferencesEntity} from '../storage/toolPreferences';
import {useIsScreenActive} from './useIsScreenActive';
import {useMeasurement} from './useMeasurement';
import {useSensorStream} from './useSensorStream';
import {useStoredEntity} from './useStoredEntity';
import {useStores} from './useStores';

/** Compares the field with the stored baseline, and plays the chosen alerts. */
export function useMetalDetector() {
  const {beep, haptics} = useStores().services;
  const calibration = useStoredEntity(calibrationEntity);
  const preferences = useStoredEntity(toolPreferencesEntity);
  const isScreenActive = useIsScreenActive();
  const {measurement, reading, schedulePublish} =
    useMeasurement(createMetalDetector);
  const {metalBaselineUT} = calibration.value;
  const baselineUT = metalBaselineUT === 0 ? null : metalBaselineUT;

  function playAlert() {
    if (preferences.value.isMetalBeepEnabled) {
      beep.play();
    }
    if (preferences.value.isMetalVibrationEnabled) {
      haptics.playAlert();
    }
  }

  const stream = useSensorStream({
    kind: 'magnetometer',
    rateHz: LOW_PASS_RATE_HZ,
    isEnabled: calibration.isLoaded && preferences.isLoaded,
    onReadings(readings) {
      const thresholdUT = preferences.value.metalThresholdUT;
      measurement.addReadings(readings, {baselineUT, thresholdUT});
      if (measurement.consumeAlert(performance.now())) {
        playAlert();
      }
      schedulePublish();
    },
  });

  useEffect(() => {
    if (isScreenActive) {
      measurement.restart();
    }
  }, [measurement, isScreenActive]);

  function storeBaseline() {
    if (reading !== null) {
      calibration.merge({metalBaselineUT: reading.fieldUT});
    }
  }

  return {stream, reading, baselineUT, storeBaseline};
}
