export interface TorchCapability {
  hasTorch: boolean;
  hasStrengthLevels: boolean;
}

export type TorchStopReason =
  /** A non-repeating pattern reached its end. */
  | 'completed'
  /** The system switched the LED off, for example from quick settings. */
  | 'external'
  /** Another app holds the camera, or the system withdrew the LED. */
  | 'unavailable'
  /** The app is no longer visible. */
  | 'background'
  | 'failed';

export interface TorchCommand {
  /** Integer from 1 to 5, where 5 is the hardware's maximum strength. */
  level: number;
  /** Called at most once, with the LED off, if the command fails or ends. */
  onStop(reason: TorchStopReason): void;
}

export interface FlashPattern {
  /** Even indexes are on, odd indexes are off. A 0 ms step is skipped. */
  durationsMs: readonly number[];
  isRepeating: boolean;
}

/** Zero-based position of a playing pattern. */
export interface PatternStep {
  stepIndex: number;
  cycleIndex: number;
}

export interface PatternCommand extends TorchCommand, FlashPattern {
  /** Called as each step starts. Without it, native code emits no steps. */
  onStep?(step: PatternStep): void;
}

/**
 * Commands return immediately and execute in call order on one native queue.
 * Each replaces the previous command, whose callbacks are never called again.
 * Callbacks are always asynchronous.
 */
export interface TorchPort {
  /** Never rejects: a failed query resolves as no torch. */
  getCapability(): Promise<TorchCapability>;
  turnOn(command: TorchCommand): void;
  playPattern(command: PatternCommand): void;
  turnOff(): void;
}
