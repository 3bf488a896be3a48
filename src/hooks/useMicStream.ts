import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'zustand';
import {createMicStream} from '../stores/micStream';
import {createFeatureStoreHook} from './createFeatureStoreHook';
import {useIsAppVisible, useIsScreenActive} from './useIsScreenActive';
import {
  useMissingPermission,
  type MissingPermission,
} from './useMissingPermission';

/** Why no audio arrives. An `interrupted` stream recovers by itself. */
export type MicProblem = MissingPermission['status'] | 'interrupted';

export interface MicStream {
  status: 'available' | MicProblem;
  /** The user's remedy for `status`: request, open the settings or try again. */
  recover(): void;
}

interface MicStreamOptions {
  isEnabled?: boolean;
  /** Keeps the stream open while another screen has the focus. */
  continuesWhenUnfocused?: boolean;
  /** Subscribers share `samples`, so it must not be modified. */
  onSamples(samples: Int16Array): void;
}

const useSharedMicStream = createFeatureStoreHook(createMicStream);

/**
 * Delivers microphone chunks while the screen is focused and the app is
 * visible. Only `recover` raises the permission dialog.
 */
export function useMicStream({
  isEnabled = true,
  continuesWhenUnfocused = false,
  onSamples,
}: MicStreamOptions): MicStream {
  const stream = useSharedMicStream();
  const missingPermission = useMissingPermission('microphone');
  const isInterrupted = useStore(stream, state => state.isInterrupted);
  const isScreenActive = useIsScreenActive();
  const isAppVisible = useIsAppVisible();
  const handleSamples = useEffectEvent(onSamples);
  const isRunning =
    isEnabled &&
    missingPermission === null &&
    (continuesWhenUnfocused ? isAppVisible : isScreenActive);

  useEffect(() => {
    if (isRunning) {
      return stream.subscribeToSamples(samples => handleSamples(samples));
    }
  }, [stream, isRunning]);

  return (
    missingPermission ?? {
      status: isInterrupted ? 'interrupted' : 'available',
      recover: stream.restartStream,
    }
  );
}
