import type {Unsubscribe} from '../../ports/Unsubscribe';
import {combineSubscriptions} from '../combineSubscriptions';
import type {LifecycleStore} from '../lifecycleStore';
import type {LightStore} from './lightStore';

/** Turns the light off when its countdown expires or the app leaves the screen. */
export function connectAutoOff(
  light: LightStore,
  lifecycle: LifecycleStore,
): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleExpiry() {
    clearTimeout(timeout);
    const {countdown} = light.getState();
    if (countdown !== null) {
      timeout = setTimeout(() => light.stop(), countdown.endsAt - Date.now());
    }
  }

  return combineSubscriptions(
    light.subscribe(({countdown}, previous) => {
      if (countdown !== previous.countdown) {
        scheduleExpiry();
      }
    }),
    lifecycle.subscribe(({appState}) => {
      if (appState === 'background') {
        light.stopForBackground();
      }
    }),
  );
}
