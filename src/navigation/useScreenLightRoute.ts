import {useNavigationContainerRef} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {isFullscreenSession} from '../domain/light/lightSession';
import {useStores} from '../hooks/useStores';
import type {RootStackParamList} from './routes';

/** Keeps the ScreenLight route open exactly while a session uses the screen. */
export function useScreenLightRoute() {
  const {light} = useStores();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();

  const syncRoute = useCallback(() => {
    if (!navigationRef.isReady()) {
      return;
    }
    const isOpen = navigationRef.getCurrentRoute()?.name === 'ScreenLight';
    const shouldBeOpen = isFullscreenSession(light.getState().session);
    if (shouldBeOpen && !isOpen) {
      navigationRef.navigate('ScreenLight');
    } else if (isOpen && !shouldBeOpen) {
      navigationRef.goBack();
    }
  }, [light, navigationRef]);

  useEffect(() => light.subscribe(syncRoute), [light, syncRoute]);

  /** Android's back button ends the session, which then closes the route. */
  function handleBeforeRemove(event: {preventDefault(): void}) {
    if (isFullscreenSession(light.getState().session)) {
      event.preventDefault();
      light.stop();
    }
  }

  return {navigationRef, syncRoute, handleBeforeRemove};
}
