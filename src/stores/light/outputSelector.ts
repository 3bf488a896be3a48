import {
  getFallbackSession,
  prefersLed,
  type LedFailure,
  type LightRequest,
} from '../../domain/light/lightSession';
import {MAX_SAFE_MORSE_WPM} from '../../domain/morse/morseSpeed';
import type {PermissionStatus} from '../../ports/PermissionPort';
import type {Settings} from '../../storage/settings';
import type {EntityStore} from '../entityStore';
import type {LifecycleStore} from '../lifecycleStore';
import type {PermissionStore} from '../permissionStore';
import type {SessionStore} from './sessionStore';

export interface OutputDependencies {
  settings: EntityStore<Settings>;
  permissions: PermissionStore;
  lifecycle: LifecycleStore;
}

/** Starts each request on the LED if it can, and otherwise on the screen. */
export function createOutputSelector(
  {getState, setState, setSession}: SessionStore,
  {settings, permissions, lifecycle}: OutputDependencies,
) {
  /** The request awaiting the camera permission. A later request cancels it. */
  let pendingRequest: LightRequest | null = null;
  /** After a denial, later requests use the screen without another dialog. */
  let wasCameraDenied = false;

  function startWithoutLed(request: LightRequest, ledFailure: LedFailure) {
    const {morseWpm, strobeWarningAccepted} = settings.getValue();
    const isFastMessage =
      request.mode === 'morse' && morseWpm > MAX_SAFE_MORSE_WPM;
    if (isFastMessage && !strobeWarningAccepted) {
      setState({prompt: {kind: 'photosensitivity', request}});
    } else {
      setSession(getFallbackSession(request), ledFailure);
    }
  }

  function startWithPermissionStatus(
    request: LightRequest,
    status: PermissionStatus,
  ) {
    if (status === 'granted') {
      setSession({request, output: 'led'});
    } else {
      startWithoutLed(
        request,
        status === 'blocked' ? 'permissionBlocked' : 'permissionDenied',
      );
    }
  }

  async function startAfterPermission(request: LightRequest) {
    pendingRequest = request;
    if (request.mode === 'sos') {
      startWithoutLed(request, 'permissionPending');
    }
    const status = await permissions.request('camera');
    wasCameraDenied = status !== 'granted';
    await lifecycle.waitUntilVisible();
    if (pendingRequest === request) {
      pendingRequest = null;
      startWithPermissionStatus(request, status);
    }
  }

  return {
    start(request: LightRequest) {
      const {camera} = permissions.getState();
      pendingRequest = null;
      if (!prefersLed(request)) {
        setSession({request, output: 'screen'});
      } else if (!getState().capability.hasTorch) {
        startWithoutLed(request, 'noTorch');
      } else if (camera === 'denied' && !wasCameraDenied) {
        startAfterPermission(request);
      } else {
        startWithPermissionStatus(request, camera);
      }
    },

    getPendingRequest: () => pendingRequest,

    cancelPendingRequest() {
      pendingRequest = null;
    },

    clearCameraDenial() {
      wasCameraDenied = false;
    },
  };
}
