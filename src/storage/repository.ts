import type {StoragePort} from '../ports/StoragePort';
import {getBackupKey, STORAGE_KEYS, type StorageKey} from './storageKeys';
import {
  deserializeEntity,
  serializeEntity,
  type StoredEntity,
} from './storedEntity';

/** Versioned access to stored entities. Each method rejects if storage fails. */
export function createRepository(storage: StoragePort) {
  /** Stored JSON that did not load unchanged, until it has been backed up. */
  const pendingBackups = new Map<StorageKey, string>();

  return {
    async load<Value>(entity: StoredEntity<Value>): Promise<Value> {
      const json = await storage.getItem(entity.key);
      const value = deserializeEntity(entity, json);
      if (json !== null && json !== serializeEntity(value)) {
        pendingBackups.set(entity.key, json);
      }
      return value;
    },

    async save<Value>({key}: StoredEntity<Value>, value: Value): Promise<void> {
      const originalJson = pendingBackups.get(key);
      if (originalJson !== undefined) {
        await storage.setItem(getBackupKey(key), originalJson);
        pendingBackups.delete(key);
      }
      await storage.setItem(key, serializeEntity(value));
    },

    async removeAll(): Promise<void> {
      pendingBackups.clear();
      const keys = Object.values(STORAGE_KEYS).flatMap(key => [
        key,
        getBackupKey(key),
      ]);
      await Promise.all(keys.map(key => storage.removeItem(key)));
    },
  };
}

export type Repository = ReturnType<typeof createRepository>;
