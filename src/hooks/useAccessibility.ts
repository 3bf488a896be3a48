import {useStore} from 'zustand';
import type {AccessibilityPreferences} from '../ports/AccessibilityPort';
import {useStores} from './useStores';

export function useAccessibility(): AccessibilityPreferences {
  return useStore(useStores().accessibility);
}
