import {FakeAnalytics} from '../../dev/fakeAnalytics';
import {version} from '../../package.json';
import type {BatteryStatus} from '../../src/ports/BatteryPort';
import type {AccessibilityPreferences} from '../../src/ports/AccessibilityPort';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/ports/PermissionPort';
import type {SensorKind} from '../../src/ports/SensorPort';
import type {Services} from '../../src/ports/Services';
import type {Shortcut} from '../../src/ports/ShortcutPort';
import {FakeAccessibility} from './fakeAccessibility';
import {createFakeBattery} from './fakeBattery';
import {FakeBeep, FakeHaptics} from './fakeFeedback';
import {createFakeLifecycle} from './fakeLifecycle';
import {FakeLocation} from './fakeLocation';
import {FakeMic} from './fakeMic';
import {FakePermissions} from './fakePermissions';
import {createFakeScreenControl} from './fakeScreenControl';
import {FakeSensors} from './fakeSensors';
import {FakeShare} from './fakeShare';
import {FakeShortcuts} from './fakeShortcuts';
import {FakeStorage} from './fakeStorage';
import {FakeTorch} from './fakeTorch';

/** Differences from a fully equipped phone with every permission granted. */
export interface DeviceOptions {
  accessibility?: Partial<AccessibilityPreferences>;
  battery?: Partial<BatteryStatus>;
  hasTorch?: boolean;
  hasStrengthLevels?: boolean;
  launchShortcut?: Shortcut;
  missingSensors?: SensorKind[];
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
  torch?: Partial<Pick<FakeTorch, 'failure' | 'latencyMs'>>;
}

export function createFakeServices(options: DeviceOptions = {}) {
  const services = {
    accessibility: new FakeAccessibility(),
    analytics: new FakeAnalytics(),
    appVersion: version,
    battery: createFakeBattery(),
    beep: new FakeBeep(),
    haptics: new FakeHaptics(),
    lifecycle: createFakeLifecycle(),
    location: new FakeLocation(),
    mic: new FakeMic(),
    permissions: new FakePermissions(),
    screenControl: createFakeScreenControl(),
    sensors: new FakeSensors(),
    share: new FakeShare(),
    shortcuts: new FakeShortcuts(),
    storage: new FakeStorage(),
    torch: new FakeTorch(),
  } satisfies Services;

  const {hasTorch = true, hasStrengthLevels = hasTorch} = options;
  Object.assign(services.torch, options.torch, {
    capability: {hasTorch, hasStrengthLevels},
  });
  services.accessibility.preferences.setState({...options.accessibility});
  services.battery.setState({...options.battery});
  services.permissions.statuses.setState({...options.permissions});
  options.missingSensors?.forEach(kind =>
    services.sensors.missingKinds.add(kind),
  );
  if (options.launchShortcut) {
    services.shortcuts.selectShortcut(options.launchShortcut);
  }
  return services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
