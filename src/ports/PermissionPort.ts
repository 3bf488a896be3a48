/** `motion` guards the iOS barometer, and is always granted on Android. */
export const PERMISSION_NAMES = [
  'camera',
  'microphone',
  'location',
  'motion',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

export type PermissionStatus =
  | 'granted'
  /** Not granted, and a request may show the system dialog. */
  | 'denied'
  /** Only the system settings can grant it. */
  | 'blocked'
  /** The device lacks the feature, or the system has it switched off. */
  | 'unavailable';

/** No method rejects: a failed call resolves as `unavailable`. */
export interface PermissionPort {
  /** Android reports a blocked permission as `denied` until it is requested. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): void;
}
