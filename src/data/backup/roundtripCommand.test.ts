import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { editExample, EXAMPLE_PATH, EXAMPLE_TEXT, writeBackupFile } from '../../../test/backup/backupFiles';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory';
import { SCHEMA_VERSION } from './format';

function runRoundtrip(inputPath) {
  const outputPath = join(createTemporaryDirectory(), 'the output.json');
  const commandArguments = ['run', '--silent', 'backup:roundtrip', '--', inputPath, outputPath];
  return { outputPath, ...spawnSync('npm', commandArguments, { encoding: 'utf8' }) };
}

test('backup:roundtrip writes the records and photos of its input', () => {
  const { status, outputPath } = runRoundtrip(EXAMPLE_PATH);
  const { exportedAt, ...contents } = JSON.parse(EXAMPLE_TEXT);
  expect(status).toBe(0);
  expect(JSON.parse(readFileSync(outputPath, 'utf8'))).toMatchObject(contents);
});

test("backup:roundtrip refuses a file with the owner's message and writes nothing", () => {
  const { status, stderr, outputPath } = runRoundtrip(
    writeBackupFile(editExample((backup) => (backup.schemaVersion = SCHEMA_VERSION + 1))),
  );
  expect(status).toBe(1);
  expect(stderr).toContain(
    'File is not a valid backup\nThis backup was made by a newer version. Update the app.\n',
  );
  expect(existsSync(outputPath)).toBe(false);
});
