import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {OUTPUT_DIRECTORY, runReactNativeCli} from './project';

const MAX_BYTECODE_BYTES = 4_200_000;
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'scripts', 'test'];
/** As in both release builds. The source map takes the debug information. */
const HERMES_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];

function compileBytecode(bundleFile: string): string {
  const binaryDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const bytecodeFile = `${bundleFile}.hbc`;
  execFileSync(
    require.resolve(`hermes-compiler/hermesc/${binaryDirectory}/hermesc`),
    [...HERMES_FLAGS, '-out', bytecodeFile, bundleFile],
  );
  return bytecodeFile;
}

function findDevelopmentSources(sourceMapFile: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    fs.readFileSync(sourceMapFile, 'utf8'),
  );
  return sources
    .map(source => path.relative('.', source))
    .filter(file => DEVELOPMENT_DIRECTORIES.includes(file.split(path.sep)[0]));
}

/** Builds and compiles the release bundle, and returns each limit that it breaks. */
export function checkBundle(platform: 'android' | 'ios'): string[] {
  const bundleFile = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapFile = `${bundleFile}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the Gradle and Xcode builds, where hermesc replaces the minifier.
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
  ]);
  const sizeBytes = fs.statSync(compileBytecode(bundleFile)).size;
  console.log(`${platform}: ${sizeBytes} bytes of Hermes bytecode`);

  const errors = findDevelopmentSources(sourceMapFile).map(
    file => `The ${platform} bundle contains ${file}`,
  );
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    errors.push(
      `The ${platform} bytecode is ${sizeBytes} bytes, above the limit of ${MAX_BYTECODE_BYTES}`,
    );
  }
  return errors;
}
