import type {NativeShortcuts} from 'candela-hardware';
import type {LifecyclePort} from '../ports/LifecyclePort';
import type {Shortcut, ShortcutPort} from '../ports/ShortcutPort';

/** The identifiers in Android's shortcuts.xml and in Info.plist. */
const SHORTCUTS: readonly Shortcut[] = ['torch', 'sos', 'screen'];

function waitUntilVisible(lifecycle: LifecyclePort): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = lifecycle.subscribe(resolveIfVisible);
    resolveIfVisible();

    function resolveIfVisible() {
      if (lifecycle.getState() !== 'background') {
        unsubscribe();
        resolve();
      }
    }
  });
}

/**
 * Both platforms report a shortcut before the app is visible, when no light can
 * start, so delivery waits for the foreground.
 */
export function createShortcuts(
  nativeShortcuts: typeof NativeShortcuts,
  lifecycle: LifecyclePort,
): ShortcutPort {
  function takeShortcut() {
    const identifier = nativeShortcuts.takePendingShortcut();
    return SHORTCUTS.find(shortcut => shortcut === identifier) ?? null;
  }

  return {
    takeLaunchShortcut: () => waitUntilVisible(lifecycle).then(takeShortcut),

    subscribe(listener) {
      let isSubscribed = true;
      const subscription = nativeShortcuts.onShortcutPending(async () => {
        await waitUntilVisible(lifecycle);
        const shortcut = isSubscribed ? takeShortcut() : null;
        if (shortcut !== null) {
          listener(shortcut);
        }
      });
      nativeShortcuts.startObserving();
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
