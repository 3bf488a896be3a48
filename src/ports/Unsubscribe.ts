/** Ends a subscription. The listener receives nothing after this call. */
export type Unsubscribe = () => void;
