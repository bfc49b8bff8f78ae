import { addCheckIn } from '../../../test/checkIns';
import { addDiaryEntry } from '../../../test/diaryEntries';
import { addPet, openTestStore } from '../../../test/store';
import { saveMemoir, yearRecordsQuery } from '../../data/repositories/memoirs';
import { commitWrite, saveRecord } from '../../data/write';
import { createI18n } from '../../i18n/createI18n';
import { Formatter } from '../../i18n/formatter';
import { createMemoirContent } from './memoirContent';

const formatter = new Formatter({
  t: createI18n('en').t,
  languageTag: 'en-GB',
  today: '2026-06-14',
  currency: 'USD',
  weightUnit: 'kg',
});

async function loadContent(year, seed = async () => undefined, petFields = {}) {
  const store = await openTestStore();
  const pet = await addPet(store, { arrivalDate: '2024-01-01', ...petFields });
  await seed(store, pet.id);
  const records = await store.database.read((session) =>
    yearRecordsQuery.run(session, { petId: pet.id, year }),
  );
  return createMemoirContent(pet, year, records, formatter);
}

test('a year holds the records from 1 January to 31 December', async () => {
  const content = await loadContent(2025, async (store, petId) => {
    for (const date of ['2024-12-31', '2025-01-01', '2025-12-31', '2026-01-01'])
      await addDiaryEntry(store, petId, { date });
  });
  expect(content.diaryEntries.map((entry) => entry.date)).toEqual(['2025-01-01', '2025-12-31']);
});

test('a badge belongs to the local year of its unlock', async () => {
  const content = await loadContent(2025, (store, petId) =>
    saveRecord(store, 'badgeUnlocks', {
      petId,
      badgeKey: 'check_in_beach',
      unlockedAt: '2026-01-01T03:00:00Z',
    }),
  );
  expect(content.badges).toEqual([{ badgeKey: 'check_in_beach', date: '2025-12-31' }]);
});

test('the time together does not end before an arrival that is after today', async () => {
  const content = await loadContent(2026, undefined, { arrivalDate: '2026-06-15' });
  expect(content).toMatchObject({ endDate: '2026-06-15', daysTogether: 1 });
});

test('badges alone do not give a year records', async () => {
  expect((await loadContent(2026)).hasRecords).toBe(false);
});

test('a past year counts the days together to its 31 December', async () => {
  expect((await loadContent(2024)).daysTogether).toBe(366);
});

test('the current year counts the days together to today', async () => {
  expect((await loadContent(2026)).daysTogether).toBe(896);
});

test('a year before the arrival has no days together', async () => {
  expect((await loadContent(2023)).daysTogether).toBeNull();
});

test('the default photos are the latest nine of the diary and check-ins', async () => {
  const content = await loadContent(2026, async (store, petId) => {
    for (let day = 1; day <= 9; day += 1)
      await addDiaryEntry(store, petId, { date: `2026-05-0${day}`, photoUris: [`photos/d${day}.jpg`] });
    await addCheckIn(store, petId, { photoUris: ['photos/c1.jpg', 'photos/c2.jpg'] });
  });
  expect(content.featuredPhotoUris).toEqual(
    ['c1', 'c2', 'd9', 'd8', 'd7', 'd6', 'd5', 'd4', 'd3'].map((name) => `photos/${name}.jpg`),
  );
});

test('illness photos are never offered', async () => {
  const content = await loadContent(2026, (store, petId) =>
    saveRecord(store, 'illnessCases', {
      petId,
      title: 'Rash',
      startedOn: '2026-06-01',
      status: 'active',
      notes: '',
      photoUris: ['photos/lab.jpg'],
    }),
  );
  expect(content.photos).toEqual([]);
});

test('a photo that two records share is offered once', async () => {
  const content = await loadContent(2026, async (store, petId) => {
    await addDiaryEntry(store, petId, { photoUris: ['photos/a.jpg'] });
    await addCheckIn(store, petId, { photoUris: ['photos/a.jpg'] });
  });
  expect(content.featuredPhotoUris).toEqual(['photos/a.jpg']);
});

test('two spellings of a city are one city', async () => {
  const content = await loadContent(2026, async (store, petId) => {
    for (const city of ['Hangzhou', '杭州市']) await addCheckIn(store, petId, { city });
  });
  expect(content.cityNames).toEqual(['Hangzhou']);
});

test('the suggested note is built from the year’s records', async () => {
  const content = await loadContent(2026, (store, petId) => addCheckIn(store, petId, { city: 'Ningbo' }));
  expect(content.closingNote).toBe(
    'Dear Mochi,\n\n2026 was better for having you in it. We explored Ningbo side by side.\n\nThank you for every ordinary day. Here’s to many more.',
  );
});

test('the suggested note of an archived pet does not look ahead', async () => {
  const content = await loadContent(2025, undefined, {
    archivedOn: '2026-02-01',
    archiveReason: 'passed_away',
  });
  expect(content.closingNote).toMatch(/You will always be family\.$/);
});

test('a note is kept for its year only', async () => {
  const content = await loadContent(2026, (store, petId) =>
    commitWrite(store, (writer) => saveMemoir(writer, { petId, year: 2025 }, { closingNote: 'Ours' })),
  );
  expect(content.closingNote).toBe(content.defaultClosingNote);
});
