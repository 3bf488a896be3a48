import type {Analytics, AnalyticsProps} from '../src/ports/Analytics';

export class FakeAnalytics implements Analytics {
  events: {event: string; props: AnalyticsProps}[] = [];

  track(event: string, props: AnalyticsProps) {
    this.events.push({event, props});
  }

  clear() {
    this.events = [];
  }
}
