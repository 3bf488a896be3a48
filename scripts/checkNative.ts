// Checks the phone builds as far as is possible without the platform SDKs.
import fs from 'node:fs';
import {checkBundle} from './checkNative/checkBundle';
import {checkCodegen} from './checkNative/checkCodegen';
import {checkSyntax} from './checkNative/checkSyntax';
import {OUTPUT_DIRECTORY} from './checkNative/project';

async function runChecks() {
  fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

  const errors = [
    ...(await checkSyntax()),
    ...checkCodegen(),
    ...checkBundle('android'),
    ...checkBundle('ios'),
  ];
  errors.forEach(error => console.error(`error: ${error}`));
  process.exitCode = errors.length === 0 ? 0 : 1;
}

runChecks();
