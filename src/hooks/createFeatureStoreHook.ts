import type {Stores} from '../stores/createStores';
import {useStores} from './useStores';

/**
 * Returns a hook for the app's one instance of a feature's store. The instance
 * is created on first use, so launch does not evaluate the feature's modules.
 */
export function createFeatureStoreHook<Store>(
  createFeatureStore: (stores: Stores) => Store,
): () => Store {
  const instances = new WeakMap<Stores, Store>();

  return function useFeatureStore() {
    const stores = useStores();
    const instance = instances.get(stores) ?? createFeatureStore(stores);
    instances.set(stores, instance);
    return instance;
  };
}
