import type {Settings} from '../storage/settings';
import {useLightSession} from './useLightSession';
import {useSetting} from './useSetting';
import {useStores} from './useStores';

type StrobeTrigger = Settings['strobeTrigger'];

/** The running strobe's trigger, or else the stored one. The setter changes both. */
export function useStrobeTrigger(): [
  StrobeTrigger,
  (trigger: StrobeTrigger) => void,
] {
  const {light} = useStores();
  const request = useLightSession()?.request;
  const [storedTrigger, storeTrigger] = useSetting('strobeTrigger');
  const runningTrigger =
    request?.mode === 'strobe' && request.trigger !== 'banner'
      ? request.trigger
      : null;

  function selectTrigger(trigger: StrobeTrigger) {
    storeTrigger(trigger);
    if (runningTrigger !== null) {
      light.start({mode: 'strobe', trigger});
    }
  }

  return [runningTrigger ?? storedTrigger, selectTrigger];
}
