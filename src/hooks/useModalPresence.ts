import {useEffect, useEffectEvent} from 'react';
import {createStore, useStore} from 'zustand';
import {isFullscreenSession} from '../domain/light/lightSession';
import {createFeatureStoreHook} from './createFeatureStoreHook';
import {useStores} from './useStores';

const useModalCountStore = createFeatureStoreHook(() => createStore(() => 0));

/**
 * Announces the modal called `title`, counts it as open while mounted, and
 * dismisses it when a fullscreen light starts, which it would cover.
 */
export function useModalPresence(title: string, onDismiss: () => void) {
  const {light, services} = useStores();
  const {accessibility} = services;
  const dismissModal = useEffectEvent(onDismiss);
  const store = useModalCountStore();

  useEffect(() => {
    accessibility.announce(title);
    store.setState(modalCount => modalCount + 1);
    return () => store.setState(modalCount => modalCount - 1);
  }, [accessibility, store, title]);

  useEffect(
    () =>
      light.subscribe(({session}, previous) => {
        if (session !== previous.session && isFullscreenSession(session)) {
          dismissModal();
        }
      }),
    [light],
  );
}

export function useIsModalOpen(): boolean {
  return useStore(useModalCountStore(), modalCount => modalCount > 0);
}
