import {createStore} from 'zustand/vanilla';
import {
  getLightProgram,
  type LightProgram,
} from '../../domain/light/lightProgram';
import {
  isBeatDriven,
  isSignal,
  MAX_TORCH_LEVEL,
  type LightSession,
} from '../../domain/light/lightSession';
import {playTimedPattern} from '../../domain/light/playTimedPattern';
import type {PatternStep, TorchPort} from '../../ports/TorchPort';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {Settings} from '../../storage/settings';
import {combineSubscriptions} from '../combineSubscriptions';
import type {EntityStore} from '../entityStore';
import type {LightStore} from './lightStore';

const IDLE_PROGRAM: LightProgram = {kind: 'idle'};

/**
 * Runs the light store's session on the LED or the screen, and is the only
 * sender of torch commands. Its state is the current step of a running signal.
 */
export function createLightOutput(
  torch: TorchPort,
  light: LightStore,
  settings: EntityStore<Settings>,
) {
  const store = createStore<{step: PatternStep | null}>(() => ({step: null}));
  const onStep = (step: PatternStep) => store.setState({step});
  const onStop = light.handleOutputStop;
  let runningSession: LightSession | null = null;
  let runningProgram: LightProgram = IDLE_PROGRAM;
  let stopScreenPattern: Unsubscribe | undefined;

  function runOnLed(program: LightProgram, reportsSteps: boolean) {
    if (program.kind === 'constant') {
      torch.turnOn({level: program.level, onStop});
    } else if (program.kind === 'pattern') {
      torch.playPattern({
        durationsMs: program.durationsMs,
        isRepeating: program.isRepeating,
        level: MAX_TORCH_LEVEL,
        onStep: reportsSteps ? onStep : undefined,
        onStop,
      });
    } else {
      torch.turnOff();
    }
  }

  function runSession(session: LightSession | null) {
    const program = session
      ? getLightProgram(session, settings.getValue())
      : IDLE_PROGRAM;
    if (
      session === runningSession &&
      JSON.stringify(program) === JSON.stringify(runningProgram)
    ) {
      return;
    }
    const wasOnLed = runningSession?.output === 'led';
    runningSession = session;
    runningProgram = program;
    stopScreenPattern?.();
    store.setState({step: null});

    if (session?.output === 'led') {
      runOnLed(program, isSignal(session.request));
      return;
    }
    if (wasOnLed) {
      torch.turnOff();
    }
    if (program.kind === 'pattern') {
      stopScreenPattern = playTimedPattern(program, {
        onStep,
        onComplete: () => onStop('completed'),
      });
    }
  }

  const runCurrentSession = () => runSession(light.getState().session);

  return {
    ...store,

    /** Flashes the LED once after `delayMs`, if a beat-driven strobe is running. */
    flashLed(delayMs: number, durationMs: number) {
      if (runningSession === null || !isBeatDriven(runningSession.request)) {
        return;
      }
      torch.playPattern({
        durationsMs: [0, delayMs, durationMs],
        isRepeating: false,
        level: MAX_TORCH_LEVEL,
        onStop(reason) {
          if (reason !== 'completed') {
            onStop(reason);
          }
        },
      });
    },

    connect: () =>
      combineSubscriptions(
        light.subscribe(runCurrentSession),
        settings.subscribe(runCurrentSession),
      ),
  };
}
