import fs from 'node:fs';
import {XMLParser, XMLValidator} from 'fast-xml-parser';

const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';
const INTERNET_PERMISSION = 'android.permission.INTERNET';

interface ManifestDocument {
  manifest?: {'uses-permission'?: Record<string, string>[]};
}

/** Returns an error unless the manifest makes Android's manifest merger drop INTERNET. */
export function checkManifest(manifestPath = RELEASE_MANIFEST_PATH): string[] {
  const xml = fs.readFileSync(manifestPath, 'utf8');
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    return [`${manifestPath}:${validation.err.line}: ${validation.err.msg}`];
  }

  const {manifest}: ManifestDocument = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: tagName => tagName === 'uses-permission',
  }).parse(xml);
  const mergeRules = (manifest?.['uses-permission'] ?? [])
    .filter(permission => permission['android:name'] === INTERNET_PERMISSION)
    .map(permission => permission['tools:node']);
  const isRemoved =
    mergeRules.length > 0 && mergeRules.every(rule => rule === 'remove');
  return isRemoved
    ? []
    : [`${manifestPath}: ${INTERNET_PERMISSION} must have tools:node="remove"`];
}
