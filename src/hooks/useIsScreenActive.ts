import {useIsFocused} from '@react-navigation/native';
import {useStore} from 'zustand';
import {useStores} from './useStores';

export function useIsAppVisible(): boolean {
  return useStore(
    useStores().lifecycle,
    ({appState}) => appState !== 'background',
  );
}

/** True while the calling screen is focused and the app is visible. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsAppVisible() && isFocused;
}
