import type {Unsubscribe} from '../ports/Unsubscribe';

export function combineSubscriptions(
  ...subscriptions: Unsubscribe[]
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
