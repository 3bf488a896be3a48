import type {NativeLifecycleAndroid} from 'candela-hardware';
import {AppState} from 'react-native';
import {createStore} from 'zustand/vanilla';
import type {LifecyclePort, LifecycleState} from '../ports/LifecyclePort';

/** iOS can also report `unknown` during launch. */
function parseState(state: string): LifecycleState {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

/** `androidLifecycle` is null on iOS, where `AppState` has the same states. */
export function createLifecycle(
  androidLifecycle: typeof NativeLifecycleAndroid,
): LifecyclePort {
  const store = createStore<LifecycleState>(() => 'inactive');
  const setState = (state: string) => store.setState(parseState(state));

  if (androidLifecycle) {
    androidLifecycle.onStateChange(setState);
    setState(androidLifecycle.startObserving());
  } else {
    AppState.addEventListener('change', setState);
    setState(AppState.currentState);
  }
  return store;
}
