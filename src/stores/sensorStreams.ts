import type {SensorKind, SensorListener} from '../ports/SensorPort';
import type {Unsubscribe} from '../ports/Unsubscribe';
import type {Stores} from './createStores';

interface Subscription extends SensorListener {
  kind: SensorKind;
  rateHz: number;
}

/** Shares one hardware stream per sensor, at the highest subscribed rate. */
export function createSensorStreams({services}: Pick<Stores, 'services'>) {
  const subscriptions = new Set<Subscription>();
  const streams = new Map<SensorKind, {rateHz: number; stop: Unsubscribe}>();

  function getSubscriptions(kind: SensorKind) {
    return [...subscriptions].filter(
      subscription => subscription.kind === kind,
    );
  }

  function updateStream(kind: SensorKind) {
    const rateHz = Math.max(
      0,
      ...getSubscriptions(kind).map(subscription => subscription.rateHz),
    );
    if (rateHz === streams.get(kind)?.rateHz) {
      return;
    }
    streams.get(kind)?.stop();
    streams.delete(kind);
    if (rateHz > 0) {
      const stop = services.sensors.start(kind, rateHz, {
        onReadings: readings =>
          getSubscriptions(kind).forEach(({onReadings}) =>
            onReadings(readings),
          ),
        onError: () => getSubscriptions(kind).forEach(({onError}) => onError()),
      });
      streams.set(kind, {rateHz, stop});
    }
  }

  return {
    subscribe(subscription: Subscription): Unsubscribe {
      subscriptions.add(subscription);
      updateStream(subscription.kind);
      return () => {
        subscriptions.delete(subscription);
        updateStream(subscription.kind);
      };
    },
  };
}
