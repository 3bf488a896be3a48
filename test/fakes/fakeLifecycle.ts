import {createStore} from 'zustand/vanilla';
import type {
  LifecyclePort,
  LifecycleState,
} from '../../src/ports/LifecyclePort';

export function createFakeLifecycle() {
  return createStore<LifecycleState>(() => 'active') satisfies LifecyclePort;
}
