import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStores} from '../hooks/useStores';
import {connectInstantAccess} from '../stores/light/connectInstantAccess';
import type {RootStackParamList} from './routes';

export function useInstantAccess(
  navigation: NavigationContainerRef<RootStackParamList>,
) {
  const stores = useStores();

  useEffect(
    () =>
      connectInstantAccess(stores, {
        isLightTabFocused: () => navigation.getCurrentRoute()?.name === 'Light',
        openTab: name =>
          navigation.navigate('Tabs', {screen: name}, {pop: true}),
      }),
    [stores, navigation],
  );
}
