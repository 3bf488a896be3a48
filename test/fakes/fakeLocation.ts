import type {
  LocationFix,
  LocationListener,
  LocationPort,
} from '../../src/ports/LocationPort';

export class FakeLocation implements LocationPort {
  readonly listeners = new Set<LocationListener>();

  watch(listener: LocationListener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitFix(fix: LocationFix) {
    this.listeners.forEach(listener => listener.onFix(fix));
  }

  emitError(reason: Parameters<LocationListener['onError']>[0]) {
    this.listeners.forEach(listener => listener.onError(reason));
  }
}
