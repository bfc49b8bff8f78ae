/** Usage: INPUT OUTPUT. Imports INPUT into an empty temporary data directory, then exports it to OUTPUT. */
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { InvalidBackupError } from '../src/data/backup/errors';
import { exportBackup } from '../src/data/backup/exportBackup';
import { stageImport } from '../src/data/backup/importBackup';
import { openStore } from '../src/data/store';
import { describeProblem } from '../src/features/backup/describeProblem';
import { createI18n } from '../src/i18n/createI18n';
import { createNodeStorageServices } from '../test/services/nodeStorageServices';

/** Applies when the file names no currency. */
const DEFAULT_CURRENCY = 'USD';

async function runRoundtrip(inputPath: string, outputPath: string): Promise<void> {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'backup-roundtrip-'));
  const store = await openStore(createNodeStorageServices(rootDirectory), DEFAULT_CURRENCY);
  try {
    await (await stageImport(store, inputPath)).commit();
    await copyFile((await exportBackup(store, { includePhotos: true })).path, outputPath);
  } finally {
    await store.database.close();
    await rm(rootDirectory, { recursive: true });
  }
}

function describeError(error: unknown): string {
  if (!(error instanceof InvalidBackupError)) return String(error);
  const { t } = createI18n('en');
  return `${t('backup.import.invalidTitle')}\n${describeProblem(t, error.problem)}`;
}

// npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
const [inputPath, outputPath] = process.argv
  .slice(2)
  .map((path) => resolve(process.env.INIT_CWD ?? '', path));
if (inputPath && outputPath) {
  runRoundtrip(inputPath, outputPath).catch((error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  });
} else {
  console.error('Usage: npm run --silent backup:roundtrip -- INPUT OUTPUT');
  process.exitCode = 2;
}
