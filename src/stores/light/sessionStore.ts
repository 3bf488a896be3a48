import {createStore} from 'zustand/vanilla';
import {createCountdown, type TimerMin} from '../../domain/light/countdown';
import {
  continuesCountdown,
  isIllumination,
  type LedFailure,
  type LightRequest,
  type LightSession,
  type LightState,
  type TorchMode,
} from '../../domain/light/lightSession';
import type {TorchCapability} from '../../ports/TorchPort';
import type {Settings} from '../../storage/settings';
import type {EntityStore} from '../entityStore';

interface SessionState extends LightState {
  capability: TorchCapability;
  /** The timer chosen on the Light tab; null selects the default timer. */
  selectedTimerMin: TimerMin | null;
  /** The mode that the power button starts. */
  selectedMode: TorchMode;
}

/** Holds the one running session, and keeps its countdown consistent with it. */
export function createSessionStore(settings: EntityStore<Settings>) {
  const store = createStore<SessionState>(() => ({
    session: null,
    countdown: null,
    ledFailure: null,
    prompt: null,
    capability: {hasTorch: false, hasStrengthLevels: false},
    selectedTimerMin: null,
    selectedMode: 'steady',
  }));

  function getNextCountdown(request: LightRequest) {
    const {session, countdown, selectedTimerMin} = store.getState();
    if (session !== null && continuesCountdown(session.request, request)) {
      return countdown;
    }
    const timerMin = selectedTimerMin ?? settings.getValue().defaultTimerMin;
    return isIllumination(request)
      ? createCountdown(timerMin, Date.now())
      : null;
  }

  return {
    ...store,

    setSession(
      session: LightSession | null,
      ledFailure: LedFailure | null = null,
    ) {
      const countdown = session && getNextCountdown(session.request);
      store.setState({session, countdown, ledFailure, prompt: null});
    },

    /** Restarts a running countdown. A signal's timer applies to it alone. */
    selectTimer(timerMin: TimerMin) {
      const {session} = store.getState();
      if (session === null || isIllumination(session.request)) {
        store.setState({selectedTimerMin: timerMin});
      }
      if (session !== null) {
        store.setState({countdown: createCountdown(timerMin, Date.now())});
      }
    },

    selectDefaultTimer: () => store.setState({selectedTimerMin: null}),

    selectMode: (selectedMode: TorchMode) => store.setState({selectedMode}),
  };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
