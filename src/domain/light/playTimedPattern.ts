import type {FlashPattern, PatternStep} from '../../ports/TorchPort';
import type {Unsubscribe} from '../../ports/Unsubscribe';

interface PatternListener {
  onStep(step: PatternStep): void;
  onComplete(): void;
}

export function isLitStep({stepIndex}: PatternStep): boolean {
  return stepIndex % 2 === 0;
}

/**
 * Plays a pattern on JS timers, for signals shown on the screen. Deadlines are
 * absolute, so a late timer skips the elapsed steps and causes no drift.
 * `durationsMs` must have a positive sum.
 */
export function playTimedPattern(
  {durationsMs, isRepeating}: FlashPattern,
  {onStep, onComplete}: PatternListener,
): Unsubscribe {
  const stepCount = durationsMs.length;
  let elapsedStepCount = 0;
  let deadlineMs = performance.now() + durationsMs[0];
  let timeout: ReturnType<typeof setTimeout>;

  function playCurrentStep() {
    const nowMs = performance.now();
    while (deadlineMs <= nowMs) {
      elapsedStepCount += 1;
      deadlineMs += durationsMs[elapsedStepCount % stepCount];
    }
    if (!isRepeating && elapsedStepCount >= stepCount) {
      onComplete();
      return;
    }
    timeout = setTimeout(playCurrentStep, Math.ceil(deadlineMs - nowMs));
    onStep({
      stepIndex: elapsedStepCount % stepCount,
      cycleIndex: Math.floor(elapsedStepCount / stepCount),
    });
  }

  playCurrentStep();
  return () => clearTimeout(timeout);
}
