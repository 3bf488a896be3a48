import {useEffect, useEffectEvent, useState} from 'react';
import type {SensorKind, SensorReading} from '../ports/SensorPort';
import {createSensorStreams} from '../stores/sensorStreams';
import {createFeatureStoreHook} from './createFeatureStoreHook';
import {useIsScreenActive} from './useIsScreenActive';
import {useStores} from './useStores';

export interface SensorStream {
  status: 'available' | 'missing' | 'failed';
  retry(): void;
}

interface SensorStreamOptions {
  kind: SensorKind;
  rateHz: number;
  isEnabled?: boolean;
  onReadings(readings: readonly SensorReading[]): void;
}

const useSensorStreams = createFeatureStoreHook(createSensorStreams);

/** Delivers a sensor's batches while the screen is focused and the app is visible. */
export function useSensorStream({
  kind,
  rateHz,
  isEnabled = true,
  onReadings,
}: SensorStreamOptions): SensorStream {
  const streams = useSensorStreams();
  const isAvailable = useStores().services.sensors.isAvailable(kind);
  const isScreenActive = useIsScreenActive();
  const [hasFailed, setHasFailed] = useState(false);
  const handleReadings = useEffectEvent(onReadings);
  const isRunning = isEnabled && isAvailable && isScreenActive && !hasFailed;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    return streams.subscribe({
      kind,
      rateHz,
      onReadings: readings => handleReadings(readings),
      onError: () => setHasFailed(true),
    });
  }, [streams, kind, rateHz, isRunning]);

  // A failed sensor gets another attempt when the user returns or it is re-enabled.
  useEffect(() => () => setHasFailed(false), [isScreenActive, isEnabled]);

  const availableStatus = hasFailed ? 'failed' : 'available';
  return {
    status: isAvailable ? availableStatus : 'missing',
    retry: () => setHasFailed(false),
  };
}
