import type {NativeTorch} from 'candela-hardware';
import {MAX_TORCH_LEVEL} from '../domain/light/lightSession';
import {clamp} from '../domain/math/clamp';
import type {PatternCommand, TorchPort} from '../ports/TorchPort';

type CommandCallbacks = Pick<PatternCommand, 'onStep' | 'onStop'>;

/** Spreads the levels evenly from the hardware's lowest strength to its highest. */
function computeStrength(level: number, maxStrength: number): number {
  const fraction = clamp((level - 1) / (MAX_TORCH_LEVEL - 1), 0, 1);
  return Math.round(1 + fraction * (maxStrength - 1));
}

/** Any other pattern would keep a native player in an endless loop. */
function assertPlayable(durationsMs: readonly number[]) {
  const isPlayable =
    durationsMs.every(Number.isFinite) &&
    Math.min(...durationsMs) >= 0 &&
    Math.max(...durationsMs) > 0;
  if (!isPlayable) {
    throw new RangeError(
      `durationsMs must be finite and non-negative with a positive sum, received [${durationsMs}]`,
    );
  }
}

export function createTorch(nativeTorch: typeof NativeTorch): TorchPort {
  const maxStrength = nativeTorch.getMaxStrength();
  let latestCommandId = 0;
  /** Null once the latest command has stopped or was turned off. */
  let latestCallbacks: CommandCallbacks | null = null;

  function getCallbacks(commandId: number) {
    return commandId === latestCommandId ? latestCallbacks : null;
  }

  function registerCommand(callbacks: CommandCallbacks) {
    latestCallbacks = callbacks;
    latestCommandId += 1;
    return latestCommandId;
  }

  nativeTorch.onStep(({commandId, stepIndex, cycleIndex}) => {
    getCallbacks(commandId)?.onStep?.({stepIndex, cycleIndex});
  });

  nativeTorch.onStop(({commandId, reason}) => {
    const callbacks = getCallbacks(commandId);
    if (callbacks !== null) {
      latestCallbacks = null;
      callbacks.onStop(reason);
    }
  });

  return {
    async getCapability() {
      return {hasTorch: maxStrength > 0, hasStrengthLevels: maxStrength > 1};
    },

    turnOn(command) {
      nativeTorch.turnOn(
        registerCommand(command),
        computeStrength(command.level, maxStrength),
      );
    },

    playPattern(command) {
      assertPlayable(command.durationsMs);
      nativeTorch.playPattern(
        registerCommand(command),
        computeStrength(command.level, maxStrength),
        command.durationsMs,
        command.isRepeating,
        command.onStep !== undefined,
      );
    },

    turnOff() {
      latestCallbacks = null;
      nativeTorch.turnOff();
    },
  };
}
