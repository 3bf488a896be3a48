import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Repository} from '../storage/repository';
import type {StoredEntity} from '../storage/storedEntity';

interface EntityState<Value> {
  value: Value;
  /** True once the first read has finished, even if it failed. */
  isLoaded: boolean;
}

export interface EntityStore<Value> extends StoreApi<EntityState<Value>> {
  getValue(): Value;
  /** Applies `updater` at once and saves. It must be pure: it can be replayed. */
  update(updater: (value: Value) => Value): void;
  /** Updates the given fields of an object value. */
  merge(fields: Partial<Value>): void;
  /** Returns to the default and cancels queued writes. Storage is not changed. */
  reset(): void;
}

interface Dependencies {
  repository: Repository;
  /** Runs `operation` after all earlier storage operations have finished. */
  enqueueOperation(operation: () => Promise<void>): Promise<void>;
  onSaveError(): void;
}

/**
 * Keeps one stored entity in memory. Nothing is written until a read succeeds;
 * updates made before that are replayed on the stored value, so neither is lost.
 */
export function createEntityStore<Value>(
  entity: StoredEntity<Value>,
  {repository, enqueueOperation, onSaveError}: Dependencies,
): EntityStore<Value> {
  const defaultValue = entity.parse(undefined);
  const store = createStore<EntityState<Value>>(() => ({
    value: defaultValue,
    isLoaded: false,
  }));
  /** Null once the stored value has been read or discarded. */
  let updatersToReplay: ((value: Value) => Value)[] | null = [];
  let hasUnsavedChanges = false;

  const getValue = () => store.getState().value;

  async function ensureLoaded() {
    if (updatersToReplay === null) {
      return;
    }
    const storedValue = await repository.load(entity);
    // A reset during the read discards the stored value.
    if (updatersToReplay !== null) {
      const value = updatersToReplay.reduce<Value>(
        (result, updater) => updater(result),
        storedValue,
      );
      updatersToReplay = null;
      store.setState({value, isLoaded: true});
    }
  }

  async function saveLatestValue() {
    await ensureLoaded();
    if (hasUnsavedChanges) {
      hasUnsavedChanges = false;
      await repository.save(entity, getValue());
    }
  }

  function update(updater: (value: Value) => Value) {
    updatersToReplay?.push(updater);
    hasUnsavedChanges = true;
    store.setState({value: updater(getValue())});
    enqueueOperation(saveLatestValue).catch(onSaveError);
  }

  enqueueOperation(ensureLoaded).catch(() => store.setState({isLoaded: true}));

  return {
    ...store,
    getValue,
    update,
    merge: fields => update(value => ({...value, ...fields})),
    reset() {
      updatersToReplay = null;
      hasUnsavedChanges = false;
      store.setState({value: defaultValue, isLoaded: true});
    },
  };
}
