import {NativeEventEmitter, NativeModules} from 'react-native';
import {getPowerState, type PowerState} from 'react-native-device-info';
import type {BatteryPort, BatteryStatus} from '../ports/BatteryPort';

const CHANGE_EVENTS = [
  'RNDeviceInfo_batteryLevelDidChange',
  'RNDeviceInfo_powerStateDidChange',
];

const UNKNOWN_STATUS: BatteryStatus = {levelPercent: null, isCharging: false};

function convertPowerState({
  batteryLevel,
  batteryState,
}: Partial<PowerState>): BatteryStatus {
  if (batteryLevel === undefined || batteryLevel < 0) {
    return UNKNOWN_STATUS;
  }
  return {
    levelPercent: Math.round(batteryLevel * 100),
    // Android reports `unknown` while plugged in and held at a charge limit.
    isCharging: batteryState !== 'unplugged',
  };
}

function getStatus(): Promise<BatteryStatus> {
  return getPowerState()
    .then(convertPowerState)
    .catch(() => UNKNOWN_STATUS);
}

export function createBattery(): BatteryPort {
  return {
    getStatus,

    subscribe(listener) {
      let isSubscribed = true;

      // Queries instead of reading the event, whose level on Android is 100%
      // whenever a charger is connected or removed.
      async function reportStatus() {
        const status = await getStatus();
        if (isSubscribed) {
          listener(status);
        }
      }

      const emitter = new NativeEventEmitter(NativeModules.RNDeviceInfo);
      const subscriptions = CHANGE_EVENTS.map(event =>
        emitter.addListener(event, reportStatus),
      );
      return () => {
        isSubscribed = false;
        subscriptions.forEach(subscription => subscription.remove());
      };
    },
  };
}
