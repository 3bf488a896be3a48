import {useEffect} from 'react';
import {BLOCK_DURATION_MS} from '../domain/audio/blockLevel';
import {createSoundMeter} from '../domain/audio/soundMeter';
import {calibrationEntity} from '../storage/calibration';
import {toolPreferencesEntity} from '../storage/toolPreferences';
import {useMeasurementStore} from './useMeasurement';
import {useMicStream} from './useMicStream';
import {useStoredEntity} from './useStoredEntity';
import {useStores} from './useStores';

/** Measures the microphone's level with the stored weighting and calibration. */
export function useSoundMeter() {
  const {mic} = useStores().services;
  const offsetDb = useStoredEntity(calibrationEntity).value.soundOffsetDb;
  const weighting = useStoredEntity(toolPreferencesEntity).value.soundWeighting;
  const {measurement, store} = useMeasurementStore(
    () => createSoundMeter(mic, {weighting, offsetDb}),
    BLOCK_DURATION_MS,
  );
  const stream = useMicStream({
    onSamples(samples) {
      measurement.addSamples(samples);
      store.schedulePublish();
    },
  });

  useEffect(() => {
    measurement.setSettings({weighting, offsetDb});
    store.publish();
  }, [measurement, store, weighting, offsetDb]);

  function resetStats() {
    measurement.resetStats();
    store.publish();
  }

  return {stream, store, resetStats};
}
