import type {Unsubscribe} from './Unsubscribe';

export interface AccessibilityPreferences {
  isScreenReaderEnabled: boolean;
  isMotionReduced: boolean;
}

export interface AccessibilityPort {
  /** Reports the current preferences, then each change. */
  subscribe(
    listener: (change: Partial<AccessibilityPreferences>) => void,
  ): Unsubscribe;
  /** Speaks `message` if a screen reader is running. */
  announce(message: string): void;
}
