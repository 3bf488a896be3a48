import type {NativeShortcuts} from 'candela-hardware';
import {SHORTCUTS, type ShortcutPort} from '../ports/ShortcutPort';

export function createShortcuts(
  nativeShortcuts: typeof NativeShortcuts,
): ShortcutPort {
  function takeShortcut() {
    const identifier = nativeShortcuts.takePendingShortcut();
    return SHORTCUTS.find(shortcut => shortcut === identifier) ?? null;
  }

  return {
    takeLaunchShortcut: async () => takeShortcut(),

    subscribe(listener) {
      const subscription = nativeShortcuts.onShortcutPending(() => {
        const shortcut = takeShortcut();
        if (shortcut !== null) {
          listener(shortcut);
        }
      });
      nativeShortcuts.startObserving();
      return () => subscription.remove();
    },
  };
}
