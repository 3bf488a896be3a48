import {createStore} from 'zustand/vanilla';
import {
  isLitStep,
  playTimedPattern,
} from '../../src/domain/light/playTimedPattern';
import type {
  PatternCommand,
  TorchCapability,
  TorchCommand,
  TorchPort,
  TorchStopReason,
} from '../../src/ports/TorchPort';
import type {Unsubscribe} from '../../src/ports/Unsubscribe';

export class FakeTorch implements TorchPort {
  capability: TorchCapability = {hasTorch: true, hasStrengthLevels: true};
  /** Time that each command spends in the native queue. */
  latencyMs = 0;
  /** While set, every command that lights the LED stops with this reason. */
  failure: TorchStopReason | null = null;

  /** The LED's level, or 0 while it is off. */
  readonly led = createStore(() => ({level: 0}));
  readonly calls: ('turnOn' | 'playPattern' | 'turnOff')[] = [];
  /** Times at which the LED turned on or off, starting with on. */
  readonly transitionTimesMs: number[] = [];

  /** The last command sent; only its callbacks are called. */
  private latestCommand: TorchCommand | null = null;
  private stopPattern: Unsubscribe | undefined;

  get level() {
    return this.led.getState().level;
  }

  get isOn() {
    return this.level > 0;
  }

  /** Returns the completed on and off periods in ms, starting with on. */
  getDurationsMs(): number[] {
    const timesMs = this.transitionTimesMs;
    return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
  }

  async getCapability() {
    return this.capability;
  }

  turnOn(command: TorchCommand) {
    this.calls.push('turnOn');
    this.enqueueCommand(command, () => this.setLevel(command.level));
  }

  playPattern(command: PatternCommand) {
    this.calls.push('playPattern');
    this.enqueueCommand(command, () => {
      this.stopPattern = playTimedPattern(command, {
        onStep: step => {
          this.setLevel(isLitStep(step) ? command.level : 0);
          this.emitEvent(command, () => command.onStep?.(step));
        },
        onComplete: () => this.stopCommand(command, 'completed'),
      });
    });
  }

  turnOff() {
    this.calls.push('turnOff');
    this.enqueueCommand(null, () => this.setLevel(0));
  }

  /** Simulates the system or another app taking the LED. */
  interrupt(reason: TorchStopReason) {
    this.stopCommand(this.latestCommand, reason);
  }

  private enqueueCommand(command: TorchCommand | null, execute: () => void) {
    this.latestCommand = command;
    const runCommand = () => {
      this.stopPattern?.();
      if (command !== null && this.failure !== null) {
        this.stopCommand(command, this.failure);
      } else {
        execute();
      }
    };
    if (this.latencyMs === 0) {
      runCommand();
    } else {
      setTimeout(runCommand, this.latencyMs);
    }
  }

  private stopCommand(command: TorchCommand | null, reason: TorchStopReason) {
    this.stopPattern?.();
    this.setLevel(0);
    this.emitEvent(command, () => {
      this.latestCommand = null;
      command?.onStop(reason);
    });
  }

  private async emitEvent(command: TorchCommand | null, deliver: () => void) {
    await Promise.resolve();
    if (command === this.latestCommand) {
      deliver();
    }
  }

  private setLevel(level: number) {
    if (level > 0 !== this.isOn) {
      this.transitionTimesMs.push(Date.now());
    }
    this.led.setState({level});
  }
}
