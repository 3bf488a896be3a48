import {useLayoutEffect} from 'react';
import {useStore} from 'zustand';
import type {LightState} from '../domain/light/lightSession';
import {
  connectBannerStrobe,
  isBannerStrobe,
} from '../stores/concert/connectBannerStrobe';
import type {BannerClock} from './useBannerClock';
import {useBeatSync} from './useBeatSync';
import {usePermission} from './usePermission';
import {useStores} from './useStores';

/** `stopped` follows a declined prompt or a low battery. */
function getLedProblem({session, ledFailure, prompt}: LightState) {
  if (ledFailure !== null) {
    return 'failed';
  }
  return isBannerStrobe(session?.request) || prompt !== null ? null : 'stopped';
}

/** While `isEnabled`, each beat flashes the LED and is reported to `clock`. */
export function useBannerBeatSync(
  isEnabled: boolean,
  sensitivity: number,
  clock: BannerClock,
) {
  const {lifecycle, light} = useStores();
  // Without the microphone, the session would end a running light for nothing.
  const needsLed =
    usePermission('microphone').status === 'granted' && isEnabled;
  useLayoutEffect(
    () => (needsLed ? connectBannerStrobe(light, lifecycle) : undefined),
    [lifecycle, light, needsLed],
  );

  const {mic, tempoBpm} = useBeatSync({
    isEnabled: isEnabled && clock.isRunning,
    sensitivity,
    onBeat: clock.scheduleBeat,
  });
  return {mic, tempoBpm, ledProblem: useStore(light, getLedProblem)};
}

export type BannerBeatSync = ReturnType<typeof useBannerBeatSync>;
