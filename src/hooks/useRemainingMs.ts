import {useEffect, useReducer} from 'react';
import {useStore} from 'zustand';
import {SECOND_MS} from '../domain/time';
import {useStores} from './useStores';

/** Returns the time left on the auto-off timer, updated each second, or null. */
export function useRemainingMs(): number | null {
  const countdown = useStore(useStores().light, state => state.countdown);
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (countdown === null) {
      return;
    }
    const interval = setInterval(rerender, SECOND_MS);
    return () => clearInterval(interval);
  }, [countdown]);

  return countdown && Math.max(0, countdown.endsAt - Date.now());
}
