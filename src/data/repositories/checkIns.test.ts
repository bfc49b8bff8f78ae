import { addCheckIn } from '../../../test/checkIns';
import { addPet, openTestStore } from '../../../test/store';
import { PAGE_SIZE } from '../query';
import { checkInPinsQuery, checkInsQuery, placeSummaryQuery, visitedCitiesQuery } from './checkIns';

let store;
let petId;

beforeEach(async () => {
  store = await openTestStore();
  petId = (await addPet(store)).id;
});

function runQuery(query, ...parameters) {
  return store.database.read((session) => query.run(session, ...parameters));
}

async function addCheckIns(...fieldSets) {
  for (const fields of fieldSets) await addCheckIn(store, petId, fields);
}

async function listNames(filter) {
  return (await runQuery(checkInsQuery, { petId, ...filter }, null)).map(({ placeName }) => placeName);
}

test('a pet without check-ins has no cities', async () => {
  expect(await runQuery(placeSummaryQuery, petId)).toMatchObject({ cityCount: 0 });
});

test('the city count joins spellings', async () => {
  await addCheckIns({ city: 'Hangzhou' }, { city: '杭州市' }, { city: 'ÉVORA' }, { city: 'évora' });

  expect(await runQuery(placeSummaryQuery, petId)).toMatchObject({ cityCount: 2 });
});

test('the city count skips an empty city', async () => {
  await addCheckIns({ city: 'Hangzhou' }, { city: ' ' });

  expect(await runQuery(placeSummaryQuery, petId)).toMatchObject({ cityCount: 1 });
});

test("the city count ignores another pet's check-ins", async () => {
  await addCheckIn(store, (await addPet(store, { name: 'Tofu' })).id);

  expect(await runQuery(placeSummaryQuery, petId)).toMatchObject({ cityCount: 0 });
});

test('a visited city has its latest spelling', async () => {
  await addCheckIns({ city: '杭州', date: '2026-03-01' }, { city: 'Hangzhou', date: '2026-01-01' });

  expect(await runQuery(visitedCitiesQuery, petId)).toMatchObject([
    { name: '杭州', checkInCount: 2, lastVisitedOn: '2026-03-01' },
  ]);
});

test('the most recently visited city comes first', async () => {
  await addCheckIns(
    { city: 'Hangzhou', date: '2026-03-01' },
    { city: 'Hangzhou', date: '2026-01-01' },
    { city: 'Ningbo', date: '2026-02-01' },
  );

  expect(await runQuery(visitedCitiesQuery, petId)).toMatchObject([
    { name: 'Hangzhou', checkInCount: 2 },
    { name: 'Ningbo', checkInCount: 1 },
  ]);
});

test('the type and favourite filters combine', async () => {
  await addCheckIns(
    { placeName: 'Favourite beach', placeType: 'beach', favorite: true },
    { placeName: 'Other beach', placeType: 'beach' },
    { placeName: 'Favourite park', favorite: true },
  );

  expect(await listNames({ placeType: 'beach', favoritesOnly: true })).toEqual(['Favourite beach']);
});

test('an area across the antimeridian matches both sides', async () => {
  await addCheckIns(
    { placeName: 'West', lat: 0, lng: 179 },
    { placeName: 'East', lat: 0, lng: -179 },
    { lat: 0, lng: 0 },
  );

  const names = await listNames({ area: { west: 179, east: 181, south: 0, north: 0 } });

  expect(names.sort()).toEqual(['East', 'West']);
});

test('check-ins of one date are paged without gaps or repeats', async () => {
  await addCheckIns(...Array(PAGE_SIZE + 2).fill({}));

  const firstPage = await runQuery(checkInsQuery, { petId }, null);
  const secondPage = await runQuery(checkInsQuery, { petId }, checkInsQuery.getCursor(firstPage.at(-1)));

  expect(secondPage).toHaveLength(2);
  expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(PAGE_SIZE + 2);
});

test('a pin carries the first photo', async () => {
  await addCheckIns({ lat: 0, lng: 0, photoUris: ['photos/a.jpg', 'photos/b.jpg'] });

  expect(await runQuery(checkInPinsQuery, { petId })).toMatchObject([
    { lat: 0, lng: 0, photoUri: 'photos/a.jpg' },
  ]);
});

test('a check-in without coordinates has no pin', async () => {
  await addCheckIns({ lat: null, lng: null });

  expect(await runQuery(checkInPinsQuery, { petId })).toEqual([]);
});

test('the latest city is that of the newest check-in that names one', async () => {
  await addCheckIns(
    { city: ' Ningbo', date: '2026-05-02' },
    { city: 'Suzhou', date: '2026-05-01' },
    { city: '', date: '2026-05-03' },
  );
  expect(await runQuery(placeSummaryQuery, petId)).toMatchObject({ latestCity: 'Ningbo' });
});
