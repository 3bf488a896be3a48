import {useStore} from 'zustand';
import type {LightRequest, TorchMode} from '../domain/light/lightSession';
import {useLightSession} from './useLightSession';
import {useSetting} from './useSetting';
import {useStores} from './useStores';

function isTorchMode(
  mode: LightRequest['mode'] | undefined,
): mode is TorchMode {
  return mode === 'steady' || mode === 'strobe' || mode === 'sos';
}

/** The Light tab's mode: the running one, or the one the power button starts. */
export function useTorchMode() {
  const {light} = useStores();
  const runningMode = useLightSession()?.request.mode;
  const [strobeTrigger] = useSetting('strobeTrigger');
  const selectedMode = useStore(light, state => state.selectedMode);

  function createRequest(mode: TorchMode): LightRequest {
    return mode === 'strobe' ? {mode, trigger: strobeTrigger} : {mode};
  }

  function selectMode(mode: TorchMode | 'red') {
    if (mode === 'red') {
      light.start({mode});
      return;
    }
    light.selectMode(mode);
    if (runningMode !== undefined && runningMode !== mode) {
      light.start(createRequest(mode));
    }
  }

  function togglePower() {
    if (runningMode === undefined) {
      light.start(createRequest(selectedMode));
    } else {
      light.stop();
    }
  }

  const mode: TorchMode | 'morse' =
    isTorchMode(runningMode) || runningMode === 'morse'
      ? runningMode
      : selectedMode;
  return {
    mode,
    selectedRequest: createRequest(selectedMode),
    selectMode,
    togglePower,
  };
}
