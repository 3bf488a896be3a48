import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {useStore} from 'zustand';
import {useSetting} from '../hooks/useSetting';
import {useStores} from '../hooks/useStores';
import {fixedColors} from '../theme/tokens';

export function useScreenLightOptions(): NativeStackNavigationOptions {
  const [isFullscreen] = useSetting('isScreenFullscreen');
  const isColorLight = useStore(
    useStores().light,
    ({session}) => session?.request.mode === 'screen',
  );
  // Red light and signals always hide the system bars, which are white.
  const areBarsHidden = isFullscreen || !isColorLight;

  return {
    // A transition would show the previous screen during red light.
    animation: 'none',
    gestureEnabled: false,
    contentStyle: {backgroundColor: fixedColors.black},
    statusBarStyle: 'dark',
    statusBarAnimation: 'none',
    statusBarHidden: areBarsHidden,
    navigationBarHidden: areBarsHidden,
    autoHideHomeIndicator: areBarsHidden,
  };
}
