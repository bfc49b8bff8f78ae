/** Collects drizzle-kit's SQL files into one JSON array, which Metro, Jest and esbuild can all import. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const MIGRATION_DIRECTORY = 'src/data/migrations';

const scripts = readdirSync(MIGRATION_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(join(MIGRATION_DIRECTORY, fileName), 'utf8'));

writeFileSync(join(MIGRATION_DIRECTORY, 'scripts.json'), `${JSON.stringify(scripts, null, 2)}\n`);
