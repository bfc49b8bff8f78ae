import { addCase, addCaseSchedule, addEntry } from '../../test/illness';
import { addPet, openTestStore } from '../../test/store';
import { findDraft, getDraftKey, saveDraft } from './repositories/drafts';
import { findRow } from './repositories/records';
import { commitWrite, deleteRecord, restoreDeletion, saveRecord } from './write';

async function createCaseWithChildren() {
  const store = await openTestStore();
  const pet = await addPet(store);
  const illnessCase = await addCase(store, pet);
  const entry = await addEntry(store, illnessCase, { text: 'Swab', photoUris: ['photos/swab.jpg'] });
  const schedule = await addCaseSchedule(store, illnessCase, { name: 'Drops' });
  const readRow = (kind, id) => store.database.read((session) => findRow(session, kind, id));
  return { store, pet, illnessCase, entry, schedule, readRow };
}

test('updating a pet keeps its records', async () => {
  const { store, pet, entry, readRow } = await createCaseWithChildren();
  await saveRecord(store, 'pets', { ...pet, name: 'Momo' });
  expect(await readRow('illnessEntries', entry.id)).toMatchObject(entry);
});

test('deleting a pet deletes its records', async () => {
  const { store, pet, entry, readRow } = await createCaseWithChildren();
  await deleteRecord(store, 'pets', pet.id);
  expect(await readRow('illnessEntries', entry.id)).toBeNull();
});

test('restoring a deleted case restores its entries', async () => {
  const { store, illnessCase, entry, readRow } = await createCaseWithChildren();
  await restoreDeletion(store, await deleteRecord(store, 'illnessCases', illnessCase.id));
  expect(await readRow('illnessEntries', entry.id)).toMatchObject(entry);
});

test('deleting a case keeps its medication schedule', async () => {
  const { store, illnessCase, schedule, readRow } = await createCaseWithChildren();
  await deleteRecord(store, 'illnessCases', illnessCase.id);
  expect(await readRow('medicationSchedules', schedule.id)).toMatchObject({ name: 'Drops', caseId: null });
});

test('restoring a deleted case links its medication schedule again', async () => {
  const { store, illnessCase, schedule, readRow } = await createCaseWithChildren();
  await restoreDeletion(store, await deleteRecord(store, 'illnessCases', illnessCase.id));
  expect(await readRow('medicationSchedules', schedule.id)).toMatchObject({ caseId: illnessCase.id });
});

test('an invalid record rolls back the whole transaction', async () => {
  const { store, pet, readRow } = await createCaseWithChildren();
  const write = commitWrite(store, async (writer) => {
    await writer.save('pets', { ...pet, name: 'Momo' });
    await writer.save('weightEntries', { petId: pet.id, date: '2026-05-03', kg: 151 });
  });
  await expect(write).rejects.toThrow('weightOutOfRange');
  expect(await readRow('pets', pet.id)).toMatchObject({ name: 'Mochi' });
});

test('a save publishes its tables and the badges that it unlocked', async () => {
  const store = await openTestStore();
  const listener = jest.fn();
  store.subscribe(listener);
  await addPet(store);
  expect(listener).toHaveBeenCalledWith({
    tables: ['pets', 'badgeUnlocks'],
    unlockedBadges: [expect.objectContaining({ badgeKey: 'pet_created' })],
  });
});

test.each(['a\0b', 'a\ud83d'])('text that SQLite cannot store is refused: %j', async (name) => {
  await expect(addPet(await openTestStore(), { name })).rejects.toThrow('invalidCharacters');
});

test('length limits count code points', async () => {
  const name = '🐕'.repeat(20);
  expect(await addPet(await openTestStore(), { name })).toMatchObject({ name });
});

test.each([
  ['its own draft', ({ illnessCase, pet }) => getDraftKey('illnessCases', illnessCase, pet.id), false],
  [
    'the draft of its entry',
    ({ illnessCase, entry }) => getDraftKey('illnessEntries', entry, illnessCase.id),
    false,
  ],
  [
    'the draft of its new entry',
    ({ illnessCase }) => getDraftKey('illnessEntries', null, illnessCase.id),
    false,
  ],
  ['the draft of a new case', ({ pet }) => getDraftKey('illnessCases', null, pet.id), true],
])('deleting a case leaves %s only where a form can still open it', async (_name, getKey, isKept) => {
  const records = await createCaseWithChildren();
  const { store, pet, illnessCase } = records;
  const key = getKey(records);
  await saveDraft(store, { key, petId: pet.id, formValues: {}, photoUris: [] });
  await deleteRecord(store, 'illnessCases', illnessCase.id);
  expect((await store.database.read((session) => findDraft(session, key))) !== null).toBe(isKept);
});
