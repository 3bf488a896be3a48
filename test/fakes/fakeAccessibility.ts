import {createStore} from 'zustand/vanilla';
import type {
  AccessibilityPort,
  AccessibilityPreferences,
} from '../../src/ports/AccessibilityPort';

export class FakeAccessibility implements AccessibilityPort {
  readonly preferences = createStore<AccessibilityPreferences>(() => ({
    isScreenReaderEnabled: false,
    isMotionReduced: false,
  }));
  readonly announcements: string[] = [];

  subscribe(listener: (change: Partial<AccessibilityPreferences>) => void) {
    listener(this.preferences.getState());
    return this.preferences.subscribe(preferences => listener(preferences));
  }

  announce(message: string) {
    this.announcements.push(message);
  }
}
