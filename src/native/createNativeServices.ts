import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  NativeBrightness,
  NativeLifecycleAndroid,
  NativeSensors,
  NativeShortcuts,
  NativeTorch,
} from 'candela-hardware';
import {getVersion} from 'react-native-device-info';
import {createAnalyticsQueue} from '../domain/analyticsQueue';
import type {Services} from '../ports/Services';
import {createAccessibility} from './accessibility';
import {createBattery} from './battery';
import {createBeep} from './beep';
import {createHaptics} from './haptics';
import {createLifecycle} from './lifecycle';
import {createLocation} from './location';
import {createMic} from './mic';
import {createPermissions} from './permissions';
import {createScreenControl} from './screenControl';
import {createSensors} from './sensors';
import {createShare} from './share';
import {createShortcuts} from './shortcuts';
import {createTorch} from './torch';

/** Call once: some adapters hold a native subscription for the app's lifetime. */
export function createNativeServices(): Services {
  return {
    accessibility: createAccessibility(),
    analytics: createAnalyticsQueue(),
    appVersion: getVersion(),
    battery: createBattery(),
    beep: createBeep(),
    haptics: createHaptics(),
    lifecycle: createLifecycle(NativeLifecycleAndroid),
    location: createLocation(),
    mic: createMic(),
    permissions: createPermissions(),
    screenControl: createScreenControl(NativeBrightness),
    sensors: createSensors(NativeSensors),
    share: createShare(),
    shortcuts: createShortcuts(NativeShortcuts),
    // The default instance excludes its files from iCloud backups.
    storage: AsyncStorage,
    torch: createTorch(NativeTorch),
  };
}
