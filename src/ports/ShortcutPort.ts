import type {Unsubscribe} from './Unsubscribe';

/** The identifiers in Android's shortcuts.xml and in Info.plist. */
export const SHORTCUTS = ['torch', 'sos', 'screen'] as const;

export type Shortcut = (typeof SHORTCUTS)[number];

/** App-icon shortcuts. Each use is delivered once, through one of the methods. */
export interface ShortcutPort {
  /** Returns and clears the shortcut used before the first subscription. */
  takeLaunchShortcut(): Promise<Shortcut | null>;
  subscribe(listener: (shortcut: Shortcut) => void): Unsubscribe;
}
