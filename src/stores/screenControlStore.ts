import type {ScreenControlPort} from '../ports/ScreenControlPort';
import type {Unsubscribe} from '../ports/Unsubscribe';
import type {LifecycleStore} from './lifecycleStore';

/**
 * Derives keep-awake and brightness from all current requests. The screen stays
 * awake while any request exists, and the newest brightness applies.
 */
export function createScreenControlStore(
  screenControl: ScreenControlPort,
  lifecycle: LifecycleStore,
) {
  const requests = new Set<{brightness: number | null}>();

  function applyRequests() {
    const brightness = [...requests].reduce<number | null>(
      (earlierBrightness, request) => request.brightness ?? earlierBrightness,
      null,
    );
    screenControl.setKeepAwake(requests.size > 0);
    screenControl.setBrightness(brightness);
  }

  return {
    /** Keeps the screen awake, at `brightness` unless null, until released. */
    acquire(brightness: number | null): Unsubscribe {
      const request = {brightness};
      requests.add(request);
      applyRequests();
      return () => {
        requests.delete(request);
        applyRequests();
      };
    },
    // Android loses both window settings when it recreates the activity.
    connect: () =>
      lifecycle.subscribe(({appState}) => {
        if (appState === 'active') {
          applyRequests();
        }
      }),
  };
}

export type ScreenControlStore = ReturnType<typeof createScreenControlStore>;
