import {useEffect} from 'react';
import {useStores} from './useStores';

/** While `isEnabled`, keeps the screen awake, at `brightness` (0–1) unless null. */
export function useKeepAwake(
  isEnabled: boolean,
  brightness: number | null = null,
) {
  const {screenControl} = useStores();
  useEffect(
    () => (isEnabled ? screenControl.acquire(brightness) : undefined),
    [screenControl, isEnabled, brightness],
  );
}
