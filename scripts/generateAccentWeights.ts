import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {createTrainingClips} from './accentTraining/trainingClips';
import {trainWeights} from './accentTraining/trainWeights';
import {createCrowdNoise} from './beatCorpus/room';
import {flatMapSongs} from './beatCorpus/songs';
import {resolvePathOption, runCommand} from './commandLine';

const OUTPUT_PATH = path.join(
  __dirname,
  '../src/assets/accentWeights.generated.json',
);
const STEP_COUNT = 4000;
const BATCH_SIZE = 64;
const LOG_INTERVAL_STEPS = 200;
const DECIMAL_COUNT = 4;

/** Fits the beat tracker's accent model to the training songs. */
async function generateWeights() {
  const {music, speech} = parseArgs({
    options: {music: {type: 'string'}, speech: {type: 'string'}},
  }).values;
  const musicDirectory = resolvePathOption('music', music);
  const noise = await createCrowdNoise(resolvePathOption('speech', speech));
  const clips = await flatMapSongs(
    musicDirectory,
    'train',
    (song, recording) => {
      console.log(`Extracting features from ${song.file}`);
      return createTrainingClips(song, recording, noise);
    },
  );

  console.log(`Training on ${clips.length} clips`);
  const weights = trainWeights(clips, {
    stepCount: STEP_COUNT,
    batchSize: BATCH_SIZE,
    onStep(stepIndex, meanLoss) {
      if (stepIndex % LOG_INTERVAL_STEPS === 0) {
        console.log(`Step ${stepIndex}: loss ${meanLoss.toFixed(3)}`);
      }
    },
  });
  const roundedWeights = weights.map(layerWeights =>
    layerWeights.map(weight => Number(weight.toFixed(DECIMAL_COUNT))),
  );
  writeFileSync(OUTPUT_PATH, JSON.stringify(roundedWeights));
  console.log(`Wrote ${weights.flat().length} weights to ${OUTPUT_PATH}`);
}

runCommand(
  'npm run generate:accent-weights -- --music <directory> --speech <file>',
  generateWeights,
);
