import {createStore} from 'zustand/vanilla';
import {isDigitalSilence} from '../domain/audio/pcm';
import {SECOND_MS} from '../domain/time';
import type {Unsubscribe} from '../ports/Unsubscribe';
import type {Stores} from './createStores';

const RESTART_DELAY_MS = 1000;
/** A call or the privacy switch leaves the stream open and fills it with zeros. */
const MUTE_TIMEOUT_MS = 2000;

type SampleListener = (samples: Int16Array) => void;

/** Shares one microphone stream, and restarts it after a failure. */
export function createMicStream({services: {mic}}: Pick<Stores, 'services'>) {
  const store = createStore(() => ({isInterrupted: false}));
  const listeners = new Set<SampleListener>();
  let stopMic: Unsubscribe | undefined;
  let restartTimeout: ReturnType<typeof setTimeout> | undefined;
  let silenceDurationMs = 0;

  function setInterrupted(isInterrupted: boolean) {
    if (isInterrupted !== store.getState().isInterrupted) {
      store.setState({isInterrupted});
    }
  }

  function handleSamples(samples: Int16Array) {
    if (isDigitalSilence(samples)) {
      silenceDurationMs += (samples.length * SECOND_MS) / mic.sampleRateHz;
      // A muted stream is not restarted: Android would prompt at every start.
      if (silenceDurationMs >= MUTE_TIMEOUT_MS) {
        setInterrupted(true);
      }
    } else {
      silenceDurationMs = 0;
      setInterrupted(false);
    }
    listeners.forEach(listener => listener(samples));
  }

  function handleError() {
    closeStream();
    restartTimeout = setTimeout(restartStream, RESTART_DELAY_MS);
    setInterrupted(true);
  }

  function closeStream() {
    clearTimeout(restartTimeout);
    stopMic?.();
    stopMic = undefined;
    silenceDurationMs = 0;
  }

  function restartStream() {
    closeStream();
    if (listeners.size > 0) {
      stopMic = mic.start({onSamples: handleSamples, onError: handleError});
    }
  }

  return {
    ...store,
    restartStream,
    /** The microphone is open while at least one listener is subscribed. */
    subscribeToSamples(listener: SampleListener): Unsubscribe {
      listeners.add(listener);
      if (listeners.size === 1) {
        restartStream();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          closeStream();
          setInterrupted(false);
        }
      };
    },
  };
}
