import type {PermissionName, PermissionStatus} from '../ports/PermissionPort';
import {usePermission} from './usePermission';

export interface MissingPermission {
  status: Exclude<PermissionStatus, 'granted'>;
  /** Opens the system settings when `blocked`, and otherwise makes a request. */
  recover(): void;
}

/** Returns null while the permission is granted. */
export function useMissingPermission(
  name: PermissionName,
): MissingPermission | null {
  const {status, request, openSettings} = usePermission(name);
  return status === 'granted'
    ? null
    : {status, recover: status === 'blocked' ? openSettings : request};
}
