import {createStore} from 'zustand/vanilla';
import type {BatteryPort, BatteryStatus} from '../ports/BatteryPort';
import {combineSubscriptions} from './combineSubscriptions';
import type {LifecycleStore} from './lifecycleStore';

export function createBatteryStore(
  battery: BatteryPort,
  lifecycle: LifecycleStore,
) {
  const store = createStore<BatteryStatus>(() => ({
    levelPercent: null,
    isCharging: false,
  }));

  async function refreshStatus() {
    store.setState(await battery.getStatus());
  }

  return {
    ...store,
    refreshStatus,
    connect: () =>
      combineSubscriptions(
        battery.subscribe(status => store.setState(status)),
        // A suspended app receives no battery events, so its level is unknown.
        lifecycle.subscribe(({appState}) => {
          if (appState === 'background') {
            store.setState({levelPercent: null});
          }
        }),
        lifecycle.subscribeToForeground(refreshStatus),
      ),
  };
}

export type BatteryStore = ReturnType<typeof createBatteryStore>;
