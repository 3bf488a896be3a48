import {createStore} from 'zustand/vanilla';
import type {BatteryStatus} from '../../src/ports/BatteryPort';

export function createFakeBattery() {
  const store = createStore<BatteryStatus>(() => ({
    levelPercent: 78,
    isCharging: false,
  }));
  return {...store, getStatus: async () => store.getState()};
}
