import type {LightRequest} from '../../domain/light/lightSession';
import type {Shortcut} from '../../ports/ShortcutPort';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import {combineSubscriptions} from '../combineSubscriptions';
import type {Stores} from '../createStores';

const SHORTCUT_REQUESTS: Record<Shortcut, LightRequest> = {
  torch: {mode: 'steady'},
  sos: {mode: 'sos'},
  screen: {mode: 'screen'},
};

interface TabNavigation {
  isLightTabFocused(): boolean;
  openTab(name: 'Light' | 'Emergency'): void;
}

/** Starts a light without a tap: from an app-icon shortcut, or when the app opens. */
export function connectInstantAccess(
  {lifecycle, light, services, settings}: Stores,
  navigation: TabNavigation,
): Unsubscribe {
  let isShortcutPending = false;
  /** After red light, the white LED would end the user's night vision. */
  let wasScreenLitOnLeaving = false;

  async function startShortcut(shortcut: Shortcut) {
    // Both platforms deliver a shortcut before the app is visible.
    isShortcutPending = true;
    await lifecycle.waitUntilVisible();
    isShortcutPending = false;
    // Closes the screen light, whose route would block the navigation.
    light.stop();
    navigation.openTab(shortcut === 'sos' ? 'Emergency' : 'Light');
    light.selectMode('steady');
    light.start(SHORTCUT_REQUESTS[shortcut]);
  }

  function startTorchIfEnabled() {
    const {session, prompt} = light.getState();
    const isOtherLightIntended =
      session !== null ||
      prompt !== null ||
      isShortcutPending ||
      wasScreenLitOnLeaving;
    wasScreenLitOnLeaving = false;
    if (
      settings.getValue().isTorchOnAtLaunch &&
      navigation.isLightTabFocused() &&
      !isOtherLightIntended
    ) {
      startShortcut('torch');
    }
  }

  async function handleLaunch() {
    const shortcut = await services.shortcuts.takeLaunchShortcut();
    if (shortcut === null) {
      startTorchIfEnabled();
    } else {
      startShortcut(shortcut);
    }
  }

  handleLaunch();
  return combineSubscriptions(
    services.shortcuts.subscribe(startShortcut),
    lifecycle.subscribeToForeground(startTorchIfEnabled),
    light.subscribe((_state, previous) => {
      if (
        lifecycle.getState().appState === 'background' &&
        previous.session?.output === 'screen'
      ) {
        wasScreenLitOnLeaving = true;
      }
    }),
  );
}
