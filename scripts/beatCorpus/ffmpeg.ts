import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

export const SAMPLE_RATE_HZ = 44_100;
const RAW_FORMAT = ['-f', 'f32le', '-ac', '1', '-ar', `${SAMPLE_RATE_HZ}`];

async function runFfmpeg(args: string[], input?: Float32Array) {
  const result = promisify(execFile)(
    'ffmpeg',
    ['-v', 'error', ...args, ...RAW_FORMAT, '-'],
    {encoding: 'buffer', maxBuffer: Infinity},
  );
  result.child.stdin?.end(input && Buffer.copyBytesFrom(input));
  const {stdout} = await result;
  return new Float32Array(new Uint8Array(stdout).buffer);
}

/** Returns at most the first `durationSec` of an audio file, in mono. */
export function decodeAudio(filePath: string, durationSec: number) {
  return runFfmpeg(['-i', filePath, '-t', `${durationSec}`]);
}

export function synthesizeAudio(filterGraph: string) {
  return runFfmpeg(['-filter_complex', filterGraph]);
}

/** `samples` is input `[0]` of `filterGraph`. */
export function filterAudio(samples: Float32Array, filterGraph: string) {
  return runFfmpeg(
    [...RAW_FORMAT, '-i', '-', '-filter_complex', filterGraph],
    samples,
  );
}
