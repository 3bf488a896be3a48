import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {WaveFile} from 'wavefile';
import {convertToPcm, extractClip} from './beatCorpus/clips';
import {SAMPLE_RATE_HZ} from './beatCorpus/ffmpeg';
import {createRandom} from './beatCorpus/random';
import {createCrowdNoise, drawVenue, simulateRoom} from './beatCorpus/room';
import {EXCERPT_SEC, flatMapSongs} from './beatCorpus/songs';
import {resolvePathOption, runCommand} from './commandLine';

function writeWav(filePath: string, samples: Float32Array) {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE_HZ, '16', convertToPcm(samples));
  fs.writeFileSync(filePath, wav.toBuffer());
}

/** Writes a clean and a venue clip of each test song, as input for bench:accuracy. */
async function generateClips() {
  const {music, speech, output} = parseArgs({
    options: {
      music: {type: 'string'},
      speech: {type: 'string'},
      output: {type: 'string'},
    },
  }).values;
  const musicDirectory = resolvePathOption('music', music);
  const beatsDirectory = path.join(
    resolvePathOption('output', output),
    'beats',
  );
  const noise = await createCrowdNoise(resolvePathOption('speech', speech));
  fs.mkdirSync(beatsDirectory, {recursive: true});

  const entries = await flatMapSongs(
    musicDirectory,
    'test',
    async (song, recording) => {
      const {samples: clean, beatTimesSec} = extractClip(
        recording,
        song.excerptStartSec,
        EXCERPT_SEC,
      );
      const room = drawVenue(createRandom(song.file));
      const venue = await simulateRoom(clean, noise, room);
      return Object.entries({clean, venue}).map(([condition, samples]) => {
        const file = `${song.file.replace(/\W+/g, '-')}-${condition}.wav`;
        writeWav(path.join(beatsDirectory, file), samples);
        return {file, condition, beatTimesSec};
      });
    },
  );
  fs.writeFileSync(
    path.join(beatsDirectory, 'manifest.json'),
    JSON.stringify(entries),
  );
  console.log(`Wrote ${entries.length} clips to ${beatsDirectory}`);
}

runCommand(
  'npm run generate:beat-clips -- --music <directory> --speech <file> --output <directory>',
  generateClips,
);
