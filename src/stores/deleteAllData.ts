import type {Stores} from './createStores';

/** Clears every stored key and the in-memory state, then reports the outcome. */
export async function deleteAllData({light, notices, persistence}: Stores) {
  light.reset();
  // A pending Undo would bring deleted data back.
  notices.dismissAll();
  try {
    await persistence.deleteAll();
    notices.show('All data deleted.');
  } catch {
    notices.show('Some data couldn’t be deleted. Please try again.');
  }
}
