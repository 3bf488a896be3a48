import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

// Paths are relative to the project root, where npm runs its scripts.
export const OUTPUT_DIRECTORY = 'build/check-native';
export const MODULE_DIRECTORY = 'modules/candela-hardware';

export function findFiles(directory: string, pattern: RegExp): string[] {
  return fs
    .readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(file => pattern.test(file))
    .map(file => path.join(directory, file));
}

/** Returns the standard output. Throws if the exit status is not 0. */
export function runReactNativeCli(args: string[]): string {
  return execFileSync(
    process.execPath,
    [require.resolve('react-native/cli.js'), ...args],
    {encoding: 'utf8', stdio: 'pipe'},
  );
}
