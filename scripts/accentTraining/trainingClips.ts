import {
  createOnsetDetector,
  ONSET_DELAY_FRAMES,
  ONSET_HOP_SIZE,
} from '../../src/domain/audio/beat/onsetDetector';
import {
  computeRms,
  convertToPcm,
  extractClip,
  type Clip,
} from '../beatCorpus/clips';
import {SAMPLE_RATE_HZ} from '../beatCorpus/ffmpeg';
import {createRandom, type Random} from '../beatCorpus/random';
import {drawRoom, drawVenue, simulateRoom} from '../beatCorpus/room';
import {EXCERPT_SEC, type Song} from '../beatCorpus/songs';

const CLIP_SEC = 20;
/** Each song gives one clip per entry, which is used clean and in that room. */
const ROOM_GENERATORS = [
  drawVenue,
  drawRoom,
  drawVenue,
  drawVenue,
  drawRoom,
  drawVenue,
];
const MAX_SPEED_CHANGE = 0.15;
/** About the octave that the labels cover, so that no clip is labelled outside it. */
const MIN_CLIP_TEMPO_BPM = 90;
const MAX_CLIP_TEMPO_BPM = 186;
/** A clip quieter than this, relative to the song's excerpt, often has no drums. */
const MIN_RMS_RATIO = 0.4;
const FRAME_RATE_HZ = SAMPLE_RATE_HZ / ONSET_HOP_SIZE;

export interface TrainingClip {
  /** `FEATURE_COUNT` values per frame. */
  features: Float64Array;
  /** For each beat, the index of the frame in which its onset peaks. */
  beatFrameIndices: number[];
}

export function extractFeatures({samples, beatTimesSec}: Clip): TrainingClip {
  const features: number[] = [];
  const detectOnsets = createOnsetDetector(frame =>
    features.push(...frame.features),
  );
  detectOnsets(convertToPcm(samples));
  return {
    features: new Float64Array(features),
    // The frame at index 0 ends one hop into the clip.
    beatFrameIndices: beatTimesSec.map(
      timeSec => Math.round(timeSec * FRAME_RATE_HZ + ONSET_DELAY_FRAMES) - 1,
    ),
  };
}

function drawClip(song: Song, recording: Clip, {drawNumber}: Random): Clip {
  const speedRatio = drawNumber(
    Math.max(1 - MAX_SPEED_CHANGE, MIN_CLIP_TEMPO_BPM / song.tempoBpm),
    Math.min(1 + MAX_SPEED_CHANGE, MAX_CLIP_TEMPO_BPM / song.tempoBpm),
  );
  const startSec = drawNumber(0, song.durationSec - speedRatio * CLIP_SEC);
  return extractClip(recording, startSec, CLIP_SEC, speedRatio);
}

/** Varies the passage, speed and room of one song. */
export async function createTrainingClips(
  song: Song,
  recording: Clip,
  noise: Float32Array,
): Promise<TrainingClip[]> {
  const random = createRandom(song.file);
  const excerpt = extractClip(recording, song.excerptStartSec, EXCERPT_SEC);
  const minRms = MIN_RMS_RATIO * computeRms(excerpt.samples);
  const clips: Clip[] = [];
  for (const generateRoom of ROOM_GENERATORS) {
    const clip = drawClip(song, recording, random);
    if (computeRms(clip.samples) >= minRms) {
      const room = generateRoom(random);
      const samples = await simulateRoom(clip.samples, noise, room);
      clips.push(clip, {...clip, samples});
    }
  }
  return clips.map(extractFeatures);
}
