import {createStore} from 'zustand/vanilla';
import type {Services} from '../ports/Services';
import type {Unsubscribe} from '../ports/Unsubscribe';
import {settingsEntity} from '../storage/settings';
import {createAccessibilityStore} from './accessibilityStore';
import {createBatteryStore} from './batteryStore';
import {combineSubscriptions} from './combineSubscriptions';
import {createLifecycleStore} from './lifecycleStore';
import {connectAutoOff} from './light/connectAutoOff';
import {connectBatteryCutoff} from './light/connectBatteryCutoff';
import {connectScreenControl} from './light/connectScreenControl';
import {createLightOutput} from './light/lightOutput';
import {createLightStore} from './light/lightStore';
import {createNoticeStore} from './noticeStore';
import {createPermissionStore} from './permissionStore';
import {createPersistence} from './persistence';
import {createScreenControlStore} from './screenControlStore';
import {createUsageTracker} from './usageTracker';
import {waitForState} from './waitForState';

/** Builds the stores that launch needs. Features create theirs on first use. */
export function createStores(services: Services) {
  const {analytics, haptics, torch} = services;
  const launch = createStore(() => ({isReady: false}));
  const notices = createNoticeStore();
  const persistence = createPersistence(services.storage, notices);
  const settings = persistence.openStore(settingsEntity);
  const lifecycle = createLifecycleStore(services.lifecycle);
  const accessibility = createAccessibilityStore(services.accessibility);
  const battery = createBatteryStore(services.battery, lifecycle);
  const permissions = createPermissionStore(services.permissions, lifecycle);
  const screenControl = createScreenControlStore(
    services.screenControl,
    lifecycle,
  );
  const light = createLightStore({torch, settings, permissions, lifecycle});
  const lightOutput = createLightOutput(torch, light, settings);
  const usageTracker = createUsageTracker(analytics, settings, light);

  async function loadLaunchState() {
    await Promise.all([
      waitForState(settings, ({isLoaded}) => isLoaded),
      light.loadCapability(),
      permissions.refreshStatuses(),
      battery.refreshStatus(),
    ]);
    launch.setState({isReady: true});
  }

  return {
    services,
    accessibility,
    battery,
    launch,
    lifecycle,
    light,
    lightOutput,
    notices,
    permissions,
    persistence,
    screenControl,
    settings,
    trackEvent: usageTracker.trackEvent,

    /** Subscribes to the device. Disconnecting turns the light off first. */
    connect(): Unsubscribe {
      loadLaunchState();
      return combineSubscriptions(
        () => light.stop(),
        lifecycle.connect(),
        accessibility.connect(),
        battery.connect(),
        permissions.connect(),
        screenControl.connect(),
        lightOutput.connect(),
        connectAutoOff(light, lifecycle),
        connectBatteryCutoff({light, battery, notices, haptics}),
        connectScreenControl(light, settings, screenControl),
        usageTracker.connect(),
      );
    },
  };
}

export type Stores = ReturnType<typeof createStores>;
