import {useEffect} from 'react';
import {createStore, useStore} from 'zustand';
import {createFeatureStoreHook} from './createFeatureStoreHook';
import {useStores} from './useStores';

const useModalCountStore = createFeatureStoreHook(() => createStore(() => 0));

/** Announces the modal called `title`, and counts it as open while mounted. */
export function useModalPresence(title: string) {
  const {accessibility} = useStores().services;
  const store = useModalCountStore();

  useEffect(() => {
    accessibility.announce(title);
    store.setState(modalCount => modalCount + 1);
    return () => store.setState(modalCount => modalCount - 1);
  }, [accessibility, store, title]);
}

export function useIsModalOpen(): boolean {
  return useStore(useModalCountStore(), modalCount => modalCount > 0);
}
