import {
  trigger,
  triggerPattern,
  type HapticEvent,
} from 'react-native-haptic-feedback';
import type {HapticsPort} from '../ports/HapticsPort';

/** In milliseconds. It is shorter than the metal detector's shortest interval. */
const ALERT_PATTERN: HapticEvent[] = [
  {type: 'continuous', time: 0, duration: 120, intensity: 1},
];

export function createHaptics(): HapticsPort {
  return {
    playTick: () => trigger('clockTick'),

    // On Android the patched library plays a pattern with alarm usage, which
    // neither the touch feedback setting nor Battery Saver mutes.
    playAlert: () =>
      triggerPattern(ALERT_PATTERN, {
        enableVibrateFallback: true,
        ignoreAndroidSystemSettings: true,
      }),
  };
}
