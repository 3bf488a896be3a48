import {useIsFocused} from '@react-navigation/native';
import {useStore} from 'zustand';
import {useStores} from './useStores';

/** True while the calling screen is focused and the app is visible. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppVisible = useStore(
    useStores().lifecycle,
    ({appState}) => appState !== 'background',
  );
  return isFocused && isAppVisible;
}
