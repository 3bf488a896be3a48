// Checks the phone builds as far as is possible without the platform SDKs.
import fs from 'node:fs';
import {checkBundle} from './checkNative/checkBundle';
import {checkCodegen} from './checkNative/checkCodegen';
import {checkManifest} from './checkNative/checkManifest';
import {checkSyntax} from './checkNative/checkSyntax';
import {OUTPUT_DIRECTORY} from './checkNative/project';

async function runChecks() {
  fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

  const errors = [
    ...(await checkSyntax()),
    ...checkCodegen(),
    ...checkManifest(),
    ...checkBundle('android'),
    ...checkBundle('ios'),
  ];
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
}

runChecks().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
