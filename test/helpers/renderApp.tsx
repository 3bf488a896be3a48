import {act, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {Platform} from 'react-native';
import {setUpTests} from 'react-native-reanimated';
import {App} from '../../App';
import {STORAGE_KEYS} from '../../src/storage/storageKeys';
import {
  createFakeServices,
  type DeviceOptions,
  type FakeServices,
} from '../fakes/createFakeServices';

setUpTests();
// The Jest preset reports version 1000.0.0, for which Paper logs false errors.
Platform.constants.reactNativeVersion = {major: 0, minor: 86, patch: 3};

type EntityName = keyof typeof STORAGE_KEYS;

/** Each entity name, such as `settings`, takes the data stored before launch. */
interface AppOptions
  extends DeviceOptions, Partial<Record<EntityName, unknown>> {
  /** Changes the fakes before the app starts. */
  prepare?(services: FakeServices): void;
}

/** Starts the whole app on fakes, and returns them. */
export async function renderApp(options: AppOptions = {}) {
  const services = createFakeServices(options);
  for (const [name, key] of Object.entries(STORAGE_KEYS)) {
    if (name in options) {
      services.storage.items.set(
        key,
        JSON.stringify({version: 1, data: options[name]}),
      );
    }
  }
  options.prepare?.(services);

  const profiler = {commitCount: 0};
  render(
    <Profiler id="app" onRender={() => (profiler.commitCount += 1)}>
      <App services={services} />
    </Profiler>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return {...services, profiler};
}

/** Closes the app and starts it again with what `storage` holds. */
export function restartApp({storage}: Pick<FakeServices, 'storage'>) {
  screen.unmount();
  return renderApp({
    prepare: services =>
      storage.items.forEach((json, key) =>
        services.storage.items.set(key, json),
      ),
  });
}
