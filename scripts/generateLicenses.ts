/** Writes the licence of every package in the release bundles, for Settings. */
import fs from 'node:fs';
import path from 'node:path';
import {buildGraph, loadConfig} from 'metro';

const OUTPUT_PATH = 'src/assets/licenses.generated.json';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** Unwraps each paragraph. Hermes stores one copy of those that licences share. */
function readParagraphs(filePath: string): string[] {
  return fs
    .readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/(\s|[-=]{4,})+/g, ' ').trim());
}

function readPackageLicense(directory: string) {
  const {name, license} = JSON.parse(
    fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = fs
    .readdirSync(directory)
    .find(entry => /^licen[cs]e/i.test(entry));
  const paragraphs = fileName
    ? readParagraphs(path.join(directory, fileName))
    : [`${name} is distributed under the ${license} licence.`];
  return {name: String(name), license: String(license), paragraphs};
}

async function findBundledPackageDirectories(): Promise<string[]> {
  const config = await loadConfig();
  const modulePaths: string[] = [];
  for (const platform of ['android', 'ios']) {
    const graph = await buildGraph(config, {
      entries: [path.resolve('index.js')],
      platform,
    });
    modulePaths.push(...graph.dependencies.keys());
  }
  return [
    ...new Set(
      modulePaths.flatMap(
        modulePath => modulePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
      ),
    ),
  ];
}

async function generateLicenses() {
  const fontLicense = {
    name: 'Inter',
    license: 'OFL-1.1',
    paragraphs: readParagraphs('licenses/Inter-OFL.txt'),
  };
  const packageLicenses = (await findBundledPackageDirectories())
    .sort()
    .map(readPackageLicense);
  const licensesByName = new Map(
    packageLicenses.map(entry => [entry.name, entry]),
  );
  const sortedLicenses = [...licensesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  const licenses = [fontLicense, ...sortedLicenses];
  fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
  console.log(`Wrote ${licenses.length} licences to ${OUTPUT_PATH}`);
}

generateLicenses();
