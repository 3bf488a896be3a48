import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useAccessibility} from '../hooks/useAccessibility';
import {useStores} from '../hooks/useStores';
import {createNavigationTheme} from '../theme/libraryThemes';
import {useTheme} from '../theme/ThemeContext';
import {CONCERT_DISPLAY_OPTIONS} from './concertRouteOptions';
import {createAccentLayout} from './createAccentLayout';
import type {RootStackParamList} from './routes';
import {TabNavigator} from './TabNavigator';
import {useInstantAccess} from './useInstantAccess';
import {TOOLS} from './toolRegistry';
import {useScreenLightOptions} from './useScreenLightOptions';
import {useScreenLightRoute} from './useScreenLightRoute';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const {trackEvent} = useStores();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const {isMotionReduced} = useAccessibility();
  const {navigationRef, syncRoute, handleBeforeRemove} = useScreenLightRoute();
  const screenLightOptions = useScreenLightOptions();
  useInstantAccess(navigationRef);

  function handleStateChange() {
    trackEvent('screen_viewed', {
      screen: navigationRef.getCurrentRoute()?.name ?? 'Tabs',
    });
    syncRoute();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={syncRoute}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          orientation: 'portrait_up',
          statusBarStyle: theme.isDark ? 'light' : 'dark',
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="ScreenLight"
          getComponent={() =>
            require('../screens/ScreenLightScreen').ScreenLightScreen
          }
          options={screenLightOptions}
          listeners={{beforeRemove: handleBeforeRemove}}
        />
        <Stack.Screen
          name="ConcertDisplay"
          getComponent={() =>
            require('../screens/ConcertDisplayScreen').ConcertDisplayScreen
          }
          options={CONCERT_DISPLAY_OPTIONS}
          layout={createAccentLayout('violet')}
        />
        <Stack.Screen
          name="Favourites"
          getComponent={() =>
            require('../screens/FavouritesScreen').FavouritesScreen
          }
          layout={createAccentLayout('violet')}
        />
        <Stack.Screen
          name="Licenses"
          getComponent={() =>
            require('../screens/LicensesScreen').LicensesScreen
          }
        />
        {TOOLS.map(({name, accentName, getComponent}) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            layout={createAccentLayout(accentName)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
