import {AccessibilityInfo} from 'react-native';
import type {AccessibilityPort} from '../ports/AccessibilityPort';
import type {Unsubscribe} from '../ports/Unsubscribe';

function observePreference(
  changeEvent: 'screenReaderChanged' | 'reduceMotionChanged',
  initialValue: Promise<boolean>,
  listener: (isEnabled: boolean) => void,
): Unsubscribe {
  let isInitialValueStale = false;
  initialValue
    .catch(() => false)
    .then(isEnabled => {
      if (!isInitialValueStale) {
        listener(isEnabled);
      }
    });
  const subscription = AccessibilityInfo.addEventListener(
    changeEvent,
    isEnabled => {
      isInitialValueStale = true;
      listener(isEnabled);
    },
  );
  return () => {
    isInitialValueStale = true;
    subscription.remove();
  };
}

export function createAccessibility(): AccessibilityPort {
  return {
    subscribe(listener) {
      const unsubscribeScreenReader = observePreference(
        'screenReaderChanged',
        AccessibilityInfo.isScreenReaderEnabled(),
        isScreenReaderEnabled => listener({isScreenReaderEnabled}),
      );
      const unsubscribeMotion = observePreference(
        'reduceMotionChanged',
        AccessibilityInfo.isReduceMotionEnabled(),
        isMotionReduced => listener({isMotionReduced}),
      );
      return () => {
        unsubscribeScreenReader();
        unsubscribeMotion();
      };
    },

    // Unless queued, VoiceOver drops it while reading the pressed control.
    announce: message =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      }),
  };
}
