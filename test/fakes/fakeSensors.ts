import type {
  SensorKind,
  SensorListener,
  SensorPort,
  SensorReading,
} from '../../src/ports/SensorPort';

export class FakeSensors implements SensorPort {
  proximityBlanksScreen = false;
  readonly missingKinds = new Set<SensorKind>();
  readonly streams = new Map<
    SensorKind,
    {rateHz: number; listener: SensorListener}
  >();

  isAvailable(kind: SensorKind) {
    return !this.missingKinds.has(kind);
  }

  start(kind: SensorKind, rateHz: number, listener: SensorListener) {
    if (this.streams.has(kind)) {
      throw new Error(`A stream of kind ${kind} is already running`);
    }
    this.streams.set(kind, {rateHz, listener});
    return () => {
      this.streams.delete(kind);
    };
  }

  emitReadings(kind: SensorKind, readings: readonly SensorReading[]) {
    this.streams.get(kind)?.listener.onReadings(readings);
  }

  emitError(kind: SensorKind) {
    this.streams.get(kind)?.listener.onError();
  }
}
