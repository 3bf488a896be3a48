import {useStore} from 'zustand';
import type {Settings} from '../storage/settings';
import {useStores} from './useStores';

/** Returns one stored setting and its setter. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const {settings} = useStores();
  const currentValue = useStore(settings, ({value}) => value[name]);
  return [currentValue, value => settings.merge({[name]: value})];
}
