import type {StoreApi} from 'zustand/vanilla';

/** Resolves as soon as `predicate` holds for the state of `store`. */
export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const checkState = (state: State) => {
      if (predicate(state)) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}
