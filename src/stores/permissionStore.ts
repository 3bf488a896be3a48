import {createStore} from 'zustand/vanilla';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionPort,
  type PermissionStatus,
} from '../ports/PermissionPort';
import type {LifecycleStore} from './lifecycleStore';

/** Caches each status, so that a granted permission is known without awaiting. */
export function createPermissionStore(
  permissions: PermissionPort,
  lifecycle: LifecycleStore,
) {
  const store = createStore<Record<PermissionName, PermissionStatus>>(() => ({
    camera: 'denied',
    microphone: 'denied',
    location: 'denied',
    motion: 'denied',
  }));
  const pendingRequests = new Map<PermissionName, Promise<PermissionStatus>>();

  async function refreshStatuses() {
    await Promise.all(
      PERMISSION_NAMES.map(async name =>
        store.setState({[name]: await permissions.check(name)}),
      ),
    );
  }

  async function sendRequest(name: PermissionName) {
    const status = await permissions.request(name);
    pendingRequests.delete(name);
    store.setState({[name]: status});
    return status;
  }

  return {
    ...store,
    refreshStatuses,
    /** Concurrent requests for one permission share one system dialog. */
    request(name: PermissionName): Promise<PermissionStatus> {
      const request = pendingRequests.get(name) ?? sendRequest(name);
      pendingRequests.set(name, request);
      return request;
    },
    openSettings: () => permissions.openSettings(),
    // The user may have changed a permission in the system settings.
    connect: () => lifecycle.subscribeToForeground(refreshStatuses),
  };
}

export type PermissionStore = ReturnType<typeof createPermissionStore>;
