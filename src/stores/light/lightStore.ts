import {createStore} from 'zustand/vanilla';
import {createCountdown, type TimerMin} from '../../domain/light/countdown';
import {
  getFallbackSession,
  isIllumination,
  isSignal,
  mustConfirmReplacingSos,
  prefersLed,
  type LedFailure,
  type LightPrompt,
  type LightRequest,
  type LightSession,
  type LightState,
  type TorchMode,
} from '../../domain/light/lightSession';
import {MAX_SAFE_MORSE_WPM} from '../../domain/morse/morseSpeed';
import type {PermissionStatus} from '../../ports/PermissionPort';
import type {
  TorchCapability,
  TorchPort,
  TorchStopReason,
} from '../../ports/TorchPort';
import type {Settings} from '../../storage/settings';
import type {EntityStore} from '../entityStore';
import type {LifecycleStore} from '../lifecycleStore';
import type {PermissionStore} from '../permissionStore';

interface LightStoreState extends LightState {
  capability: TorchCapability;
  /** The timer chosen on the Light tab; null selects the default timer. */
  selectedTimerMin: TimerMin | null;
  /** The mode that the power button starts. */
  selectedMode: TorchMode;
}

interface Dependencies {
  torch: TorchPort;
  settings: EntityStore<Settings>;
  permissions: PermissionStore;
  lifecycle: LifecycleStore;
}

/** The state machine of the light. It holds one session at a time. */
export function createLightStore({
  torch,
  settings,
  permissions,
  lifecycle,
}: Dependencies) {
  const store = createStore<LightStoreState>(() => ({
    session: null,
    countdown: null,
    ledFailure: null,
    prompt: null,
    capability: {hasTorch: false, hasStrengthLevels: false},
    selectedTimerMin: null,
    selectedMode: 'steady',
  }));
  const {getState, setState} = store;
  /** The request awaiting the camera permission. Any other action cancels it. */
  let pendingRequest: LightRequest | null = null;
  /** After a denial, later requests use the screen without another dialog. */
  let wasCameraDenied = false;

  function getNextCountdown(request: LightRequest) {
    const {session, countdown, selectedTimerMin} = getState();
    const isContinuation =
      session !== null &&
      (session.request === request ||
        (isIllumination(session.request) && isIllumination(request)));
    if (isContinuation) {
      return countdown;
    }
    const timerMin = selectedTimerMin ?? settings.getValue().defaultTimerMin;
    return isIllumination(request)
      ? createCountdown(timerMin, Date.now())
      : null;
  }

  function setSession(
    session: LightSession | null,
    ledFailure: LedFailure | null = null,
  ) {
    const countdown = session && getNextCountdown(session.request);
    setState({session, countdown, ledFailure, prompt: null});
  }

  /** Turns the light off, then shows `prompt` if there is one. */
  function stop(prompt: LightPrompt | null = null) {
    pendingRequest = null;
    setState({session: null, countdown: null, ledFailure: null, prompt});
  }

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
    if (pendingRequest !== request) {
      return;
    }
    pendingRequest = null;
    startWithPermissionStatus(request, status);
  }

  function startOnBestOutput(request: LightRequest) {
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
  }

  function startAfterWarning(request: LightRequest) {
    if (
      request.mode === 'strobe' &&
      !settings.getValue().strobeWarningAccepted
    ) {
      setState({prompt: {kind: 'photosensitivity', request}});
    } else if (lifecycle.getState().appState !== 'background') {
      // The copy gives each start its own identity, even for a constant request.
      startOnBestOutput({...request});
    }
  }

  function stopForBackground() {
    const request = getState().session?.request;
    if (request !== undefined) {
      stop(isSignal(request) ? {kind: 'signalInterrupted', request} : null);
    }
  }

  return {
    ...store,
    stop,
    stopForBackground,

    /** Stops or cancels a request of `mode`, and leaves any other alone. */
    stopMode(mode: LightRequest['mode']) {
      if (getState().session?.request.mode === mode) {
        stop();
      } else if (pendingRequest?.mode === mode) {
        pendingRequest = null;
      }
    },

    async loadCapability() {
      setState({capability: await torch.getCapability()});
    },

    /** Starts `request` in place of the current session, or shows a prompt first. */
    start(request: LightRequest) {
      const isSosRunning = getState().session?.request.mode === 'sos';
      if (isSosRunning && mustConfirmReplacingSos(request)) {
        setState({prompt: {kind: 'replaceSos', request}});
      } else {
        startAfterWarning(request);
      }
    },

    /** Starts `request`, asking for the camera again if it was denied. */
    retryLed(request: LightRequest) {
      wasCameraDenied = false;
      startAfterWarning(request);
    },

    acceptPrompt() {
      const {prompt} = getState();
      if (prompt === null) {
        return;
      }
      if (prompt.kind === 'photosensitivity') {
        settings.merge({strobeWarningAccepted: true});
      }
      setState({prompt: null});
      startAfterWarning(prompt.request);
    },

    dismissPrompt: () => setState({prompt: null}),

    /** Restarts a running countdown. A signal's timer applies to it alone. */
    selectTimer(timerMin: TimerMin) {
      const {session} = getState();
      if (session === null || isIllumination(session.request)) {
        setState({selectedTimerMin: timerMin});
      }
      if (session !== null) {
        setState({countdown: createCountdown(timerMin, Date.now())});
      }
    },

    selectDefaultTimer: () => setState({selectedTimerMin: null}),

    selectMode: (selectedMode: TorchMode) => setState({selectedMode}),

    reset() {
      stop();
      setState({selectedTimerMin: null, selectedMode: 'steady'});
    },

    /** Handles the end of the current session's output. */
    handleOutputStop(reason: TorchStopReason) {
      const request = getState().session?.request;
      if (request === undefined || reason === 'completed') {
        stop();
      } else if (reason === 'background') {
        stopForBackground();
      } else if (reason === 'failed' || !isIllumination(request)) {
        setSession(
          getFallbackSession(request),
          reason === 'unavailable' ? reason : 'failed',
        );
      } else if (reason === 'unavailable') {
        stop({kind: 'ledUnavailable', request: {mode: 'screen'}});
      } else {
        stop();
      }
    },
  };
}

export type LightStore = ReturnType<typeof createLightStore>;
