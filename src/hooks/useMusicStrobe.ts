import {useEffect} from 'react';
import {useBeatSync} from './useBeatSync';
import {useLightSession} from './useLightSession';
import {useStores} from './useStores';

/**
 * Flashes the LED on beats while a music strobe runs. Starting one requests the
 * microphone; a refusal ends it, so a light that cannot flash never shows as on.
 */
export function useMusicStrobe(sensitivity: number) {
  const {light, notices, permissions} = useStores();
  const request = useLightSession()?.request;
  const isRunning = request?.mode === 'strobe' && request.trigger === 'music';
  const beatSync = useBeatSync({
    isEnabled: isRunning,
    sensitivity,
    continuesWhenUnfocused: true,
  });

  useEffect(() => {
    async function requireMicrophone() {
      const status = await permissions.request('microphone');
      if (
        status !== 'granted' &&
        light.getState().session?.request === request
      ) {
        light.stop();
        notices.show('The strobe needs the microphone to follow music.');
      }
    }

    if (isRunning && permissions.getState().microphone !== 'granted') {
      requireMicrophone();
    }
  }, [isRunning, request, light, notices, permissions]);

  return {...beatSync, isRunning};
}
