import {useStore} from 'zustand';
import {MAX_TORCH_LEVEL} from '../domain/light/lightSession';
import {useSetting} from './useSetting';
import {useStores} from './useStores';

/** Returns the LED's strength from 0 (off) to 1 (maximum). */
export function useLedIntensity(): number {
  const {session, capability} = useStore(useStores().light);
  const [torchLevel] = useSetting('torchLevel');
  if (session?.output !== 'led') {
    return 0;
  }
  const isDimmable =
    session.request.mode === 'steady' && capability.hasStrengthLevels;
  return isDimmable ? torchLevel / MAX_TORCH_LEVEL : 1;
}
