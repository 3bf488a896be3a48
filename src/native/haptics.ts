import {trigger} from 'react-native-haptic-feedback';
import type {HapticsPort} from '../ports/HapticsPort';

export function createHaptics(): HapticsPort {
  return {
    playTick: () => trigger('clockTick'),
    playAlert: () =>
      trigger('notificationError', {ignoreAndroidSystemSettings: true}),
  };
}
