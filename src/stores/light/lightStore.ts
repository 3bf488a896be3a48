import {
  getFallbackSession,
  isIllumination,
  isSignal,
  mustConfirmReplacingSos,
  type LightPrompt,
  type LightRequest,
} from '../../domain/light/lightSession';
import type {TorchPort, TorchStopReason} from '../../ports/TorchPort';
import {createOutputSelector, type OutputDependencies} from './outputSelector';
import {createSessionStore} from './sessionStore';

/** The light's commands: starting, stopping, and the prompts around both. */
export function createLightStore(
  dependencies: OutputDependencies & {torch: TorchPort},
) {
  const {torch, settings, lifecycle} = dependencies;
  const sessionStore = createSessionStore(settings);
  const outputSelector = createOutputSelector(sessionStore, dependencies);
  const {setSession, ...store} = sessionStore;

  const getRunningRequest = () => store.getState().session?.request;

  /** Turns the light off, then shows `prompt` if there is one. */
  function stop(prompt: LightPrompt | null = null) {
    outputSelector.cancelPendingRequest();
    store.setState({session: null, countdown: null, ledFailure: null, prompt});
  }

  function stopForBackground() {
    const request = getRunningRequest();
    if (request !== undefined) {
      stop(isSignal(request) ? {kind: 'signalInterrupted', request} : null);
    }
  }

  function startOrPromptWarning(request: LightRequest) {
    if (
      request.mode === 'strobe' &&
      !settings.getValue().strobeWarningAccepted
    ) {
      store.setState({prompt: {kind: 'photosensitivity', request}});
    } else if (lifecycle.getState().appState !== 'background') {
      // The copy gives each start its own identity, even for a constant request.
      outputSelector.start({...request});
    }
  }

  return {
    ...store,
    stop,
    stopForBackground,

    async loadCapability() {
      store.setState({capability: await torch.getCapability()});
    },

    /** Starts `request` in place of the current session, or shows a prompt first. */
    start(request: LightRequest) {
      if (
        getRunningRequest()?.mode === 'sos' &&
        mustConfirmReplacingSos(request)
      ) {
        store.setState({prompt: {kind: 'replaceSos', request}});
      } else {
        startOrPromptWarning(request);
      }
    },

    /** Starts `request`, asking for the camera again if it was denied. */
    retryLed(request: LightRequest) {
      outputSelector.clearCameraDenial();
      startOrPromptWarning(request);
    },

    /** Stops or cancels a request of `mode`, and leaves any other alone. */
    stopMode(mode: LightRequest['mode']) {
      if (getRunningRequest()?.mode === mode) {
        stop();
      } else if (outputSelector.getPendingRequest()?.mode === mode) {
        outputSelector.cancelPendingRequest();
      }
    },

    acceptPrompt() {
      const {prompt} = store.getState();
      if (prompt === null) {
        return;
      }
      if (prompt.kind === 'photosensitivity') {
        settings.merge({strobeWarningAccepted: true});
      }
      store.setState({prompt: null});
      startOrPromptWarning(prompt.request);
    },

    dismissPrompt: () => store.setState({prompt: null}),

    reset() {
      stop();
      store.selectDefaultTimer();
      store.selectMode('steady');
    },

    /** Handles the end of the current session's output. */
    handleOutputStop(reason: TorchStopReason) {
      const request = getRunningRequest();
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
