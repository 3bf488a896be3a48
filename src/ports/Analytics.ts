/** Properties are enum values, counts and flags: never text, audio or location. */
export type AnalyticsProps = Record<string, string | number | boolean>;

export interface Analytics {
  track(event: string, props: AnalyticsProps): void;
  /** Discards every queued event. */
  clear(): void;
}
