import type {Analytics, AnalyticsProps} from '../ports/Analytics';
import type {Settings} from '../storage/settings';
import {combineSubscriptions} from './combineSubscriptions';
import type {EntityStore} from './entityStore';
import type {LightStore} from './light/lightStore';

/** Forwards events to `analytics` only while the user has turned it on. */
export function createUsageTracker(
  analytics: Analytics,
  settings: EntityStore<Settings>,
  light: LightStore,
) {
  function trackEvent(event: string, props: AnalyticsProps) {
    if (settings.getValue().analyticsEnabled) {
      analytics.track(event, props);
    }
  }

  return {
    trackEvent,
    connect: () =>
      combineSubscriptions(
        light.subscribe(({session}, previous) => {
          if (session !== null && session !== previous.session) {
            trackEvent('light_started', {
              mode: session.request.mode,
              output: session.output,
            });
          }
        }),
        settings.subscribe(({value}) => {
          if (!value.analyticsEnabled) {
            analytics.clear();
          }
        }),
      ),
  };
}
