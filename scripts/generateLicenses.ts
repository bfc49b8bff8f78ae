/** Writes the licence texts of the app's direct dependencies for the About screen. Equal texts are stored once. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';

function readLicense(packageName: string): { packageName: string; license: string; text: string } {
  const directory = join('node_modules', packageName);
  const { license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'));
  const paragraphs = texts.flatMap((text) => text.trim().split(/\n\s*\n/));
  const text = paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
  return { packageName, license, text: text || license };
}

const groups = Map.groupBy(Object.keys(dependencies).map(readLicense), ({ text }) => text);
const licenses = [...groups].map(([text, packages]) => ({
  packageNames: packages.map(({ packageName }) => packageName),
  license: packages[0]?.license,
  text,
}));

writeFileSync('src/features/settings/licenses.generated.json', `${JSON.stringify(licenses, null, 2)}\n`);
