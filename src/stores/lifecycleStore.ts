import {createStore} from 'zustand/vanilla';
import type {LifecyclePort} from '../ports/LifecyclePort';
import {waitForState} from './waitForState';

export function createLifecycleStore(lifecycle: LifecyclePort) {
  const store = createStore(() => ({appState: lifecycle.getState()}));
  return {
    ...store,
    /** Calls `listener` each time the app becomes visible again. */
    subscribeToForeground: (listener: () => void) =>
      store.subscribe(({appState}, previous) => {
        if (previous.appState === 'background' && appState !== 'background') {
          listener();
        }
      }),
    waitUntilVisible: () =>
      waitForState(store, ({appState}) => appState !== 'background'),
    connect() {
      store.setState({appState: lifecycle.getState()});
      return lifecycle.subscribe(appState => store.setState({appState}));
    },
  };
}

export type LifecycleStore = ReturnType<typeof createLifecycleStore>;
