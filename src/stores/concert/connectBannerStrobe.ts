import type {LightRequest} from '../../domain/light/lightSession';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {LightStore} from '../light/lightStore';

export const BANNER_STROBE: LightRequest = {mode: 'strobe', trigger: 'banner'};

export function isBannerStrobe(request: LightRequest | undefined): boolean {
  return request?.mode === 'strobe' && request.trigger === 'banner';
}

/**
 * Starts the LED session of beat sync. Disconnecting ends that session, its prompt
 * or its pending start, and leaves any other light running.
 */
export function connectBannerStrobe(light: LightStore): Unsubscribe {
  light.start(BANNER_STROBE);

  return () => {
    if (isBannerStrobe(light.getState().prompt?.request)) {
      light.dismissPrompt();
    }
    const {session, prompt} = light.getState();
    if (session === null || isBannerStrobe(session.request)) {
      light.stop(prompt);
    }
  };
}
