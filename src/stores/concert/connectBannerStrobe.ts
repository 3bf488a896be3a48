import type {LightRequest} from '../../domain/light/lightSession';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import {combineSubscriptions} from '../combineSubscriptions';
import type {LifecycleStore} from '../lifecycleStore';
import type {LightStore} from '../light/lightStore';

export const BANNER_STROBE: LightRequest = {mode: 'strobe', trigger: 'banner'};

export function isBannerStrobe(request: LightRequest | undefined): boolean {
  return request?.mode === 'strobe' && request.trigger === 'banner';
}

/** Ends the banner's session, prompt or pending start, and no other light. */
function stopBannerStrobe(light: LightStore) {
  if (isBannerStrobe(light.getState().prompt?.request)) {
    light.dismissPrompt();
  }
  const {session, prompt} = light.getState();
  if (session === null || isBannerStrobe(session.request)) {
    light.stop(prompt);
  }
}

/** Runs the LED session of beat sync, and restarts it if leaving the app ended it. */
export function connectBannerStrobe(
  light: LightStore,
  lifecycle: LifecycleStore,
): Unsubscribe {
  let wasStoppedInBackground = false;
  light.start(BANNER_STROBE);

  return combineSubscriptions(
    light.subscribe((_, previous) => {
      wasStoppedInBackground =
        isBannerStrobe(previous.session?.request) &&
        lifecycle.getState().appState === 'background';
    }),
    lifecycle.subscribeToForeground(() => {
      if (wasStoppedInBackground) {
        light.start(BANNER_STROBE);
      }
    }),
    () => stopBannerStrobe(light),
  );
}
