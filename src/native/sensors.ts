import type {NativeSensors} from 'candela-hardware';
import {Platform} from 'react-native';
import {SECOND_MS} from '../domain/time';
import type {SensorKind, SensorListener, SensorPort} from '../ports/SensorPort';
import {convertSamples} from './sensorSamples';

/** Android requires a further permission for a higher rate. */
const MAX_RATE_HZ = 200;
/** One display frame: more frequent batches would only add JavaScript work. */
const BATCH_PERIOD_MS = 16;

interface Stream {
  kind: SensorKind;
  listener: SensorListener;
}

export function createSensors(nativeSensors: typeof NativeSensors): SensorPort {
  /** Keyed by id, so that a stopped stream's queued events are dropped. */
  const streams = new Map<number, Stream>();
  let nextStreamId = 1;

  nativeSensors.onBatch(({streamId, samples}) => {
    const stream = streams.get(streamId);
    stream?.listener.onReadings(convertSamples(stream.kind, samples));
  });

  nativeSensors.onFailure(({streamId}) => {
    streams.get(streamId)?.listener.onError();
  });

  return {
    proximityBlanksScreen: Platform.OS === 'ios',

    isAvailable: kind => nativeSensors.isAvailable(kind),

    start(kind, rateHz, listener) {
      if ([...streams.values()].some(stream => stream.kind === kind)) {
        throw new Error(`A stream of kind ${kind} is already running`);
      }
      const streamId = nextStreamId++;
      const samplePeriodMs = SECOND_MS / Math.min(rateHz, MAX_RATE_HZ);
      streams.set(streamId, {kind, listener});
      nativeSensors.startStream(
        streamId,
        kind,
        samplePeriodMs,
        BATCH_PERIOD_MS,
      );
      return () => {
        streams.delete(streamId);
        nativeSensors.stopStream(streamId);
      };
    },
  };
}
