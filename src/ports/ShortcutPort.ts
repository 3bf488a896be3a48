import type {Unsubscribe} from './Unsubscribe';

export type Shortcut = 'torch' | 'sos' | 'screen';

/** App-icon shortcuts. Each use is delivered once, through one of the methods. */
export interface ShortcutPort {
  /** Returns and clears the shortcut used before the first subscription. */
  takeLaunchShortcut(): Promise<Shortcut | null>;
  subscribe(listener: (shortcut: Shortcut) => void): Unsubscribe;
}
