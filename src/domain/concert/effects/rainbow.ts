/**
 * Text colour cannot animate on the UI thread's fast path. The rainbow therefore
 * cross-fades two layers, and recolours each at the moment when it is hidden.
 */
import {easeInOut} from './easing';

export const RAINBOW_STEP_MS = 500;
const HUE_STEP_DEG = 40;

export function getRainbowHueShifts(stepIndex: number) {
  const parity = stepIndex % 2;
  return {
    lowerDeg: (stepIndex + parity) * HUE_STEP_DEG,
    upperDeg: (stepIndex + 1 - parity) * HUE_STEP_DEG,
  };
}

/** Rises during even steps and falls during odd ones. Easing hides a late recolour. */
export function getUpperLayerOpacity(timeMs: number): number {
  'worklet';
  return easeInOut(1 - Math.abs(1 - ((timeMs / RAINBOW_STEP_MS) % 2)));
}
