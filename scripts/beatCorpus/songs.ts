import os from 'node:os';
import path from 'node:path';
import {Readable} from 'node:stream';
import * as v from 'valibot';
import {readCsv} from '../../bench/accuracy/datasetFiles';
import type {Clip} from './clips';
import {decodeAudio} from './ffmpeg';

const songSchema = v.object({
  package: v.string(),
  /** Relative to the package's usr/share. */
  file: v.string(),
  tempoBpm: v.number(),
  firstBeatSec: v.number(),
  /** The labels end at this time. */
  durationSec: v.number(),
  /** The start of the loudest `EXCERPT_SEC`. */
  excerptStartSec: v.number(),
  split: v.picklist(['train', 'test']),
});

export const EXCERPT_SEC = 30;

export type Song = v.InferOutput<typeof songSchema>;

export function readSongs(): Song[] {
  return readCsv(path.join(__dirname, 'songs.csv'), songSchema);
}

async function decodeSong(musicDirectory: string, song: Song): Promise<Clip> {
  const {file, tempoBpm, firstBeatSec, durationSec} = song;
  const periodSec = 60 / tempoBpm;
  return {
    samples: await decodeAudio(
      path.join(musicDirectory, 'usr/share', file),
      // ffmpeg can stop a few milliseconds early.
      durationSec + 1,
    ),
    beatTimesSec: Array.from(
      {length: Math.ceil((durationSec - firstBeatSec) / periodSec)},
      (_, beatIndex) => firstBeatSec + beatIndex * periodSec,
    ),
  };
}

/** Decodes the songs of `split`, several at a time, and joins their results in order. */
export function flatMapSongs<Result>(
  musicDirectory: string,
  split: Song['split'],
  mapSong: (song: Song, recording: Clip) => Promise<Result[]>,
): Promise<Result[]> {
  return Readable.from(readSongs().filter(song => song.split === split))
    .flatMap(
      async song => mapSong(song, await decodeSong(musicDirectory, song)),
      {concurrency: os.availableParallelism()},
    )
    .toArray();
}
