import {createStore} from 'zustand/vanilla';
import type {
  AccessibilityPort,
  AccessibilityPreferences,
} from '../ports/AccessibilityPort';

export function createAccessibilityStore(accessibility: AccessibilityPort) {
  const store = createStore<AccessibilityPreferences>(() => ({
    isScreenReaderEnabled: false,
    isMotionReduced: false,
  }));
  return {...store, connect: () => accessibility.subscribe(store.setState)};
}
