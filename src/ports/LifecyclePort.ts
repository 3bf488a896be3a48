import type {Unsubscribe} from './Unsubscribe';

export type LifecycleState =
  | 'active'
  /** Visible under a permission dialog or Control Centre. */
  | 'inactive'
  /** Not visible: Android's `onStop`, or the iOS background state. */
  | 'background';

export interface LifecyclePort {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
