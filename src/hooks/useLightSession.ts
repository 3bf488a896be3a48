import {useStore} from 'zustand';
import type {LightSession} from '../domain/light/lightSession';
import {useStores} from './useStores';

/** Returns the running light session, or null while the light is off. */
export function useLightSession(): LightSession | null {
  return useStore(useStores().light, state => state.session);
}
