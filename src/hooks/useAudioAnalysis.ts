import {useEffect, useState} from 'react';
import {createAudioAnalysis} from '../domain/audio/audioAnalysis';
import {toolPreferencesEntity} from '../storage/toolPreferences';
import {useIsScreenActive} from './useIsScreenActive';
import {useMeasurementStore} from './useMeasurement';
import {useMicStream} from './useMicStream';
import {useStoredEntity} from './useStoredEntity';
import {useStores} from './useStores';

/**
 * Analyses the microphone at the stored sensitivity. Pausing closes the stream
 * and keeps the last reading. Only the first render's `onBeat` is used.
 */
export function useAudioAnalysis(onBeat: (delayMs: number) => void) {
  const {mic} = useStores().services;
  const {analysisSensitivity} = useStoredEntity(toolPreferencesEntity).value;
  const isScreenActive = useIsScreenActive();
  const [isPaused, setIsPaused] = useState(false);
  const {measurement, store} = useMeasurementStore(() =>
    createAudioAnalysis(mic, analysisSensitivity, onBeat),
  );
  const stream = useMicStream({
    isEnabled: !isPaused,
    onSamples(samples) {
      measurement.addSamples(samples);
      store.schedulePublish();
    },
  });
  const isListening =
    isScreenActive && !isPaused && stream.status === 'available';

  useEffect(() => {
    if (isListening) {
      measurement.discardHistory();
    }
  }, [measurement, isListening]);

  useEffect(() => {
    measurement.setSensitivity(analysisSensitivity);
    store.publish();
  }, [measurement, store, analysisSensitivity]);

  return {stream, store, isPaused, togglePause: () => setIsPaused(!isPaused)};
}
