import {
  editExample,
  EXAMPLE_PATH,
  EXAMPLE_TEXT,
  importFile,
  importText,
  openExampleStore,
  queryRows,
} from '../../../test/backup/backupFiles';
import { addPet, openTestStore } from '../../../test/store';
import { saveDraft } from '../repositories/drafts';
import { readDeviceState, readSettings } from '../repositories/settings';
import { deleteRecord, restoreDeletion, updateDeviceState, updateSettings } from '../write';

const EXAMPLE = JSON.parse(EXAMPLE_TEXT);

test('settings that the file lacks or sets to null keep their values', async () => {
  const store = await openTestStore();
  await updateSettings(store, { currency: 'CNY', theme: 'dark', onlineTilesEnabled: false });
  await importText(
    store,
    editExample((backup) => (backup.settings.theme = null)),
  );
  expect(await store.database.read(readSettings)).toMatchObject({
    weightUnit: 'jin',
    reminderLeadDays: 7,
    currency: 'CNY',
    theme: 'dark',
    onlineTilesEnabled: false,
  });
});

test('drafts are deleted, even those of a pet that the file also has', async () => {
  const store = await openExampleStore();
  await saveDraft(store, { key: 'diary', petId: 'pet-1', formValues: {}, photoUris: [] });
  await importFile(store, EXAMPLE_PATH);
  expect(await queryRows(store, 'SELECT * FROM drafts')).toEqual([]);
});

test.each([
  ['stays selected when the file has it', 'archived', 'archived'],
  ["gives way to the file's first pet that is not archived", 'unknown', 'pet-1'],
])('the selected pet %s', async (_name, selectedPetId, expected) => {
  const archivedPet = { ...EXAMPLE.pets[0], id: 'archived', archivedOn: '2026-01-01' };
  const store = await openTestStore();
  await addPet(store, { id: selectedPetId });
  await updateDeviceState(store, { selectedPetId });
  await importText(
    store,
    editExample((backup) => backup.pets.push(archivedPet)),
  );
  expect((await store.database.read(readDeviceState)).selectedPetId).toBe(expected);
});

test.each([
  [null, '2026-06-14T08:30:00.000Z'],
  ['2026-01-01T00:00:00.000Z', '2026-06-14T08:30:00.000Z'],
  ['2026-06-14T09:00:00.000Z', '2026-06-14T09:00:00.000Z'],
])('a last export of %s becomes %s', async (lastExportedAt, expected) => {
  const store = await openTestStore();
  await updateDeviceState(store, { lastExportedAt });
  await importFile(store, EXAMPLE_PATH);
  expect((await store.database.read(readDeviceState)).lastExportedAt).toBe(expected);
});

test('an Undo from before the import restores nothing', async () => {
  const store = await openExampleStore();
  const deletion = await deleteRecord(store, 'weightEntries', 'weight-1');
  await importText(
    store,
    editExample((backup) => (backup.weightEntries = [])),
  );
  await restoreDeletion(store, deletion);
  expect(await queryRows(store, 'SELECT * FROM weightEntries')).toEqual([]);
});
