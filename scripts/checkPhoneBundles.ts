/** Reports the size of the bundles in `dist/phone`, and fails when one is too large or contains preview code. */
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { listBundleViolations, type PhoneBundle, rankSourceOwners } from './phoneBundle';

const OUTPUT_DIRECTORY = 'dist/phone';
const REPORTED_OWNER_COUNT = 8;

function readBundle(platform: string): PhoneBundle {
  const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bytecodePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources, sourcesContent } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  return { bytecodeBytes: statSync(bytecodePath).size, sources, sourcesContent };
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

for (const platform of ['ios', 'android']) {
  const bundle = readBundle(platform);
  console.log(`${platform}: ${formatMegabytes(bundle.bytecodeBytes)} of bytecode. Largest sources:`);
  for (const [owner, length] of rankSourceOwners(bundle).slice(0, REPORTED_OWNER_COUNT)) {
    console.log(`  ${formatMegabytes(length)}  ${owner}`);
  }
  for (const violation of listBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
