import {useStore} from 'zustand';
import type {StoredEntity} from '../storage/storedEntity';
import {useStores} from './useStores';

/** Loads `entity` on first use, and re-renders when its value changes. */
export function useStoredEntity<Value>(entity: StoredEntity<Value>) {
  const store = useStores().persistence.openStore(entity);
  const {value, isLoaded} = useStore(store);
  return {value, isLoaded, update: store.update, merge: store.merge};
}
