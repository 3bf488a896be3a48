import {useStore} from 'zustand';
import type {PermissionName} from '../ports/PermissionPort';
import {useStores} from './useStores';

/** Reading the status raises no dialog; call `request` from a user's action. */
export function usePermission(name: PermissionName) {
  const {permissions} = useStores();
  return {
    status: useStore(permissions, statuses => statuses[name]),
    request: () => permissions.request(name),
    openSettings: permissions.openSettings,
  };
}
