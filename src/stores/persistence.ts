import type {StoragePort} from '../ports/StoragePort';
import {createRepository} from '../storage/repository';
import type {StorageKey} from '../storage/storageKeys';
import type {StoredEntity} from '../storage/storedEntity';
import {createEntityStore, type EntityStore} from './entityStore';
import type {NoticeStore} from './noticeStore';

/** Opens one store per entity on first use, and serialises storage operations. */
export function createPersistence(storage: StoragePort, notices: NoticeStore) {
  const repository = createRepository(storage);
  const openStores = new Map<StorageKey, Pick<EntityStore<unknown>, 'reset'>>();
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  function onSaveError() {
    notices.show('Couldn’t save that. It will last until you close Candela.');
  }

  return {
    openStore<Value>(entity: StoredEntity<Value>): EntityStore<Value> {
      if (!openStores.has(entity.key)) {
        openStores.set(
          entity.key,
          createEntityStore(entity, {
            repository,
            enqueueOperation,
            onSaveError,
          }),
        );
      }
      // Each key belongs to one entity, which fixes the type of its store.
      return openStores.get(entity.key) as EntityStore<Value>;
    },

    /** Removal is queued behind any write in progress, so nothing reappears. */
    deleteAll(): Promise<void> {
      openStores.forEach(store => store.reset());
      return enqueueOperation(repository.removeAll);
    },
  };
}
