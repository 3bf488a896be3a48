import {useStore} from 'zustand';
import type {PatternStep} from '../ports/TorchPort';
import {useIsScreenActive} from './useIsScreenActive';
import {useStores} from './useStores';

/** Returns the running signal's step. A hidden screen gets null and no updates. */
export function useSignalStep(): PatternStep | null {
  const isActive = useIsScreenActive();
  return useStore(useStores().lightOutput, ({step}) =>
    isActive ? step : null,
  );
}
