import type {Analytics, AnalyticsProps} from '../ports/Analytics';

const MAX_EVENT_COUNT = 200;

interface AnalyticsEvent {
  event: string;
  props: AnalyticsProps;
}

interface AnalyticsQueue extends Analytics {
  getEvents(): readonly AnalyticsEvent[];
}

/** Holds the newest events in memory. There is no backend to send them to. */
export function createAnalyticsQueue(): AnalyticsQueue {
  let events: AnalyticsEvent[] = [];
  return {
    track(event, props) {
      events = [...events, {event, props}].slice(-MAX_EVENT_COUNT);
    },
    clear() {
      events = [];
    },
    getEvents: () => events,
  };
}
