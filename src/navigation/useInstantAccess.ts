import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import type {LightRequest} from '../domain/light/lightSession';
import {useStores} from '../hooks/useStores';
import type {Shortcut} from '../ports/ShortcutPort';
import {combineSubscriptions} from '../stores/combineSubscriptions';
import type {RootStackParamList, TabParamList} from './routes';

const SHORTCUT_TARGETS: Record<
  Shortcut,
  {tab: keyof TabParamList; request: LightRequest}
> = {
  torch: {tab: 'Light', request: {mode: 'steady'}},
  sos: {tab: 'Emergency', request: {mode: 'sos'}},
  screen: {tab: 'Light', request: {mode: 'screen'}},
};

/** Starts a light without a tap: from an app-icon shortcut, or when the app opens. */
export function useInstantAccess(
  navigation: NavigationContainerRef<RootStackParamList>,
) {
  const stores = useStores();

  useEffect(() => {
    const {lifecycle, light, services, settings} = stores;

    async function startShortcut(shortcut: Shortcut) {
      const {tab, request} = SHORTCUT_TARGETS[shortcut];
      // On a warm start the shortcut can arrive before the app is visible.
      await lifecycle.waitUntilVisible();
      // Closes the screen light, whose route would block the navigation.
      light.stop();
      navigation.navigate('Tabs', {screen: tab}, {pop: true});
      light.start(request);
    }

    function startTorchIfEnabled() {
      const {session, prompt} = light.getState();
      const isIdleOnLightTab =
        navigation.getCurrentRoute()?.name === 'Light' &&
        session === null &&
        prompt === null;
      if (settings.getValue().isTorchOnAtLaunch && isIdleOnLightTab) {
        light.start({mode: 'steady'});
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
    );
  }, [stores, navigation]);
}
