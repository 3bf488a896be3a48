import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionPort,
  PermissionStatus,
} from '../ports/PermissionPort';

/** Any one permission of a list is sufficient. An empty list needs none. */
type PermissionTable = Record<PermissionName, Permission[]>;

const ANDROID_PERMISSIONS: PermissionTable = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
  // Android 12 requires both in one request, and the user may grant only coarse.
  location: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
  motion: [],
};

const IOS_PERMISSIONS: PermissionTable = {
  camera: [PERMISSIONS.IOS.CAMERA],
  microphone: [PERMISSIONS.IOS.MICROPHONE],
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  motion: [PERMISSIONS.IOS.MOTION],
};

const STATUS_PRECEDENCE: PermissionStatus[] = ['granted', 'denied', 'blocked'];

async function queryStatus(
  name: PermissionName,
  query: typeof checkMultiple,
): Promise<PermissionStatus> {
  const table = Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;
  if (table[name].length === 0) {
    return 'granted';
  }
  try {
    const results = Object.values(await query(table[name]));
    return (
      STATUS_PRECEDENCE.find(status => results.includes(status)) ??
      'unavailable'
    );
  } catch {
    return 'unavailable';
  }
}

export function createPermissions(): PermissionPort {
  let previousRequest: Promise<unknown> = Promise.resolve();

  return {
    check: name => queryStatus(name, checkMultiple),

    // Android cancels a request made while a dialog is open, and the library
    // reports that as blocked, so requests run one at a time.
    request(name) {
      const request = previousRequest.then(() =>
        queryStatus(name, requestMultiple),
      );
      previousRequest = request;
      return request;
    },

    openSettings() {
      openSettings().catch(error => console.warn('openSettings failed', error));
    },
  };
}
