import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {checkManifest} from '../../scripts/checkNative/checkManifest';

const REQUEST =
  '<uses-permission android:name="android.permission.INTERNET" />';
const REMOVAL =
  '<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />';

function checkElements(elements: string) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'candela-manifest-'));
  const manifestPath = path.join(directory, 'AndroidManifest.xml');
  fs.writeFileSync(manifestPath, `<manifest>${elements}</manifest>`);
  const errors = checkManifest(manifestPath);
  fs.rmSync(directory, {recursive: true});
  return errors;
}

it("accepts the app's release manifest", () => {
  expect(checkManifest()).toEqual([]);
});

it.each([
  ['no permissions', ''],
  ['a request for INTERNET', REQUEST],
  ['a request beside the removal', REMOVAL + REQUEST],
  ['the removal in a comment', `<!-- ${REMOVAL} -->`],
  [
    'the removal under another element',
    `<application>${REMOVAL}</application>`,
  ],
  ['the removal of another permission', REMOVAL.replace('INTERNET', 'CAMERA')],
])('rejects a manifest with %s', (_, elements) => {
  expect(checkElements(elements)).toEqual([
    expect.stringContaining('INTERNET must have tools:node="remove"'),
  ]);
});

it('gives the line of malformed XML', () => {
  expect(checkElements(`${REMOVAL}\n<application>`)).toEqual([
    expect.stringContaining('AndroidManifest.xml:2:'),
  ]);
});
