import type {Shortcut, ShortcutPort} from '../../src/ports/ShortcutPort';

export class FakeShortcuts implements ShortcutPort {
  private launchShortcut: Shortcut | null = null;
  private listener: ((shortcut: Shortcut) => void) | null = null;

  async takeLaunchShortcut() {
    const shortcut = this.launchShortcut;
    this.launchShortcut = null;
    return shortcut;
  }

  subscribe(listener: (shortcut: Shortcut) => void) {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  /** Simulates a cold start before the app subscribes, and a warm start after. */
  selectShortcut(shortcut: Shortcut) {
    if (this.listener === null) {
      this.launchShortcut = shortcut;
    } else {
      this.listener(shortcut);
    }
  }
}
