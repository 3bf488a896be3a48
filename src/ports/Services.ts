import type {AccessibilityPort} from './AccessibilityPort';
import type {Analytics} from './Analytics';
import type {BatteryPort} from './BatteryPort';
import type {BeepPort} from './BeepPort';
import type {HapticsPort} from './HapticsPort';
import type {LifecyclePort} from './LifecyclePort';
import type {LocationPort} from './LocationPort';
import type {MicPort} from './MicPort';
import type {PermissionPort} from './PermissionPort';
import type {ScreenControlPort} from './ScreenControlPort';
import type {SensorPort} from './SensorPort';
import type {SharePort} from './SharePort';
import type {ShortcutPort} from './ShortcutPort';
import type {StoragePort} from './StoragePort';
import type {TorchPort} from './TorchPort';

/** Everything that the app needs from the device. */
export interface Services {
  accessibility: AccessibilityPort;
  analytics: Analytics;
  appVersion: string;
  battery: BatteryPort;
  beep: BeepPort;
  haptics: HapticsPort;
  lifecycle: LifecyclePort;
  location: LocationPort;
  mic: MicPort;
  permissions: PermissionPort;
  screenControl: ScreenControlPort;
  sensors: SensorPort;
  share: SharePort;
  shortcuts: ShortcutPort;
  storage: StoragePort;
  torch: TorchPort;
}
