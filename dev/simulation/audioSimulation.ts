import {createStore} from 'zustand/vanilla';
import {SECOND_MS} from '../../src/domain/time';
import {
  createDrumLoop,
  createTone,
  SAMPLE_RATE_HZ,
  silence,
  synthesizePcm,
  whiteNoise,
  type AudioSignal,
} from '../../test/fakes/audioSignals';
import type {FakeMic} from '../../test/fakes/fakeMic';

const CHUNK_SIZE = 1024;
/** Older audio is dropped when the browser throttles the timer. */
const MAX_BACKLOG_CHUNK_COUNT = 40;
const HARMONIC_AMPLITUDES = [1, 0.5, 0.2, 0.12, 0.06, 0.03];

/** `music` mixes the tone, the drums and noise. `failing` gives errors and no audio. */
export const AUDIO_SOURCES = [
  'music',
  'tone',
  'drums',
  'noise',
  'silence',
  'failing',
] as const;

interface AudioSettings {
  source: (typeof AUDIO_SOURCES)[number];
  levelDb: number;
  frequencyHz: number;
  tempoBpm: number;
}

/** Varies the level by a few dB over several seconds. */
function computeSwellGain(sampleIndex: number): number {
  const timeSec = sampleIndex / SAMPLE_RATE_HZ;
  return 1 + 0.3 * Math.sin(0.35 * timeSec) + 0.15 * Math.sin(1.3 * timeSec);
}

function createSignal({
  source,
  frequencyHz,
  tempoBpm,
}: AudioSettings): AudioSignal | null {
  const drums = createDrumLoop(tempoBpm);
  const note = createTone(frequencyHz, HARMONIC_AMPLITUDES);
  return {
    music: (index: number) =>
      computeSwellGain(index) *
      (0.3 * drums(index) + 0.95 * note(index) + 0.06 * whiteNoise(-index)),
    tone: createTone(frequencyHz),
    drums,
    noise: whiteNoise,
    silence,
    failing: null,
  }[source];
}

/** Feeds `mic` in real time with the sound that the returned store describes. */
export function startAudioSimulation(mic: FakeMic) {
  const settings = createStore<AudioSettings>(() => ({
    source: 'music',
    levelDb: 74,
    frequencyHz: 441.5,
    tempoBpm: 124,
  }));
  const chunkDurationMs = (CHUNK_SIZE * SECOND_MS) / mic.sampleRateHz;
  let chunkIndex = 0;

  function emitChunk() {
    const signal = createSignal(settings.getState());
    if (signal === null) {
      mic.emitError();
      return;
    }
    const {levelDb} = settings.getState();
    mic.emitSamples(
      synthesizePcm(signal, levelDb, CHUNK_SIZE, chunkIndex * CHUNK_SIZE),
    );
  }

  setInterval(() => {
    const dueChunkCount = Math.floor(performance.now() / chunkDurationMs);
    chunkIndex = Math.max(chunkIndex, dueChunkCount - MAX_BACKLOG_CHUNK_COUNT);
    for (; chunkIndex < dueChunkCount; chunkIndex++) {
      if (mic.isRecording) {
        emitChunk();
      }
    }
  }, chunkDurationMs / 2);

  return settings;
}

export type AudioSimulation = ReturnType<typeof startAudioSimulation>;
