import { addCheckIn } from '../../../test/checkIns';
import { addDiaryEntry } from '../../../test/diaryEntries';
import { addPet, openTestStore } from '../../../test/store';
import { saveRecord } from '../write';
import { diarySummaryQuery, memoriesQuery, recordedMilestonesQuery } from './diary';

const petId = 'mochi';
const photoUris = ['photos/first.jpg', 'photos/second.jpg'];

let store;

beforeEach(async () => {
  store = await openTestStore();
  await addPet(store, { id: petId });
});

function runQuery(query, parameters) {
  return store.database.read((session) => query.run(session, parameters));
}

function listMemories(today = '2026-06-14') {
  return runQuery(memoriesQuery, { petId, today });
}

test('the summary of an empty diary has no entries and no photo', async () => {
  expect(await runQuery(diarySummaryQuery, petId)).toEqual({ entryCount: 0, latestPhotoUri: null });
});

test('the summary takes its photo from the newest entry that has one', async () => {
  await addDiaryEntry(store, petId, { date: '2026-01-01', photoUris: ['photos/old.jpg'] });
  await addDiaryEntry(store, petId, { date: '2026-02-01', photoUris });
  await addDiaryEntry(store, petId, { date: '2026-03-01' });
  expect(await runQuery(diarySummaryQuery, petId)).toEqual({ entryCount: 3, latestPhotoUri: photoUris[0] });
});

test('a milestone with several entries refers to the earliest', async () => {
  await addDiaryEntry(store, petId, { id: 'later', milestoneKey: 'first_bath', date: '2026-02-01' });
  await addDiaryEntry(store, petId, { id: 'earlier', milestoneKey: 'first_bath', date: '2026-01-01' });
  expect(await runQuery(recordedMilestonesQuery, petId)).toEqual([
    { milestoneKey: 'first_bath', entryId: 'earlier', date: '2026-01-01' },
  ]);
});

describe('memories', () => {
  test('are diary entries and check-ins with a photo from this day in earlier years', async () => {
    await addDiaryEntry(store, petId, { date: '2023-06-14' });
    await addCheckIn(store, petId, { date: '2025-06-14', photoUris });
    expect(await listMemories()).toMatchObject([
      { kind: 'checkIns', yearsAgo: 1, photoUri: photoUris[0] },
      { kind: 'diaryEntries', yearsAgo: 3, photoUri: null },
    ]);
  });

  test.each(['2026-06-14', '2025-06-13', '2025-06-15'])('exclude an entry of %s', async (date) => {
    await addDiaryEntry(store, petId, { date });
    expect(await listMemories()).toEqual([]);
  });

  test('exclude a check-in without a photo', async () => {
    await addCheckIn(store, petId, { date: '2025-06-14' });
    expect(await listMemories()).toEqual([]);
  });

  test('exclude illness photos', async () => {
    await saveRecord(store, 'illnessCases', {
      petId,
      title: 'Cough',
      startedOn: '2025-06-14',
      status: 'active',
      notes: '',
      photoUris,
    });
    expect(await listMemories()).toEqual([]);
  });

  test('exclude other pets', async () => {
    const otherPet = await addPet(store, { name: 'Tofu' });
    await addDiaryEntry(store, otherPet.id, { date: '2025-06-14' });
    expect(await listMemories()).toEqual([]);
  });

  test.each([
    ['2026-02-28', 1],
    ['2026-03-01', 0],
    ['2028-02-28', 0],
    ['2028-02-29', 1],
  ])('on %s include %i entry of 29 February', async (today, expectedCount) => {
    await addDiaryEntry(store, petId, { date: '2024-02-29' });
    expect(await listMemories(today)).toHaveLength(expectedCount);
  });
});
