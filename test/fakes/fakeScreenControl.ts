import {createStore} from 'zustand/vanilla';
import type {ScreenControlPort} from '../../src/ports/ScreenControlPort';

interface ScreenState {
  isKeptAwake: boolean;
  brightness: number | null;
}

export function createFakeScreenControl() {
  const store = createStore<ScreenState>(() => ({
    isKeptAwake: false,
    brightness: null,
  }));
  const port: ScreenControlPort = {
    setKeepAwake: isKeptAwake => store.setState({isKeptAwake}),
    setBrightness: brightness => store.setState({brightness}),
  };
  return {...store, ...port};
}
