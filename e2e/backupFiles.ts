import { readFileSync } from 'node:fs';

import type { Preview } from './preview';

export const EXAMPLE_BACKUP = JSON.parse(readFileSync('test/fixtures/backup-example.json', 'utf8'));

/** Taps the button `label` and gives `backup` to the file chooser that it opens. */
export async function chooseBackup(preview: Preview, backup, label = preview.t('backup.import.chooseFile')) {
  await preview.chooseFiles(label, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(backup)),
  });
}
