import {Platform} from 'react-native';

/** Stands in for an event of a TurboModule; `emit` plays the native side. */
export function createNativeEvent<Payload>() {
  const listeners = new Set<(payload: Payload) => void>();

  function addListener(listener: (payload: Payload) => void) {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  }

  return Object.assign(jest.fn().mockImplementation(addListener), {
    emit: (payload: Payload) =>
      listeners.forEach(listener => listener(payload)),
  });
}

export function setPlatform(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
}

export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}
