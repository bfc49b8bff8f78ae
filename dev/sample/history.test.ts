import { BADGE_KEYS } from '../../src/domain/schemas';
import { createTestStorageServices, openTestStore } from '../../test/store';
import { listExtremeHistory } from './extreme';
import { replayHistory } from './history';
import { listSampleHistory } from './sampleData';

const PHOTO_NAMES = [
  'dogAvatar',
  'dogBeach',
  'dogPark',
  'dogMountain',
  'dogSnow',
  'catHome',
  'bothHome',
  'beach',
  'park',
  'earSwab',
  'bloodPanel',
];
const photos = Object.fromEntries(PHOTO_NAMES.map((name) => [name, `photos/${name}.jpg`]));

async function queryAfterReplay(events, sql, now = '2026-06-14T10:00') {
  const store = await openTestStore(createTestStorageServices(now));
  await replayHistory(store, events);
  return store.database.read((session) => session.connection.query(sql));
}

test('Mochi has 26 check-ins in 7 cities, with 9 favourites', async () => {
  const sql = "SELECT count(*), count(DISTINCT cityKey), sum(favorite) FROM checkIns WHERE petId = 'mochi'";
  expect(await queryAfterReplay(listSampleHistory(photos), sql)).toEqual([[26, 7, 9]]);
});

test('a badge is dated when it was earned', async () => {
  const sql = "SELECT date(unlockedAt) FROM badgeUnlocks WHERE badgeKey = 'city_count_5'";
  expect(await queryAfterReplay(listSampleHistory(photos), sql)).toEqual([['2025-04-04']]);
});

test('dates move with the clock', async () => {
  const sql = 'SELECT max(date) FROM expenses';
  expect(await queryAfterReplay(listSampleHistory(photos), sql, '2028-02-29T10:00')).toEqual([
    ['2028-02-29'],
  ]);
});

test('the extreme pet earns every badge', async () => {
  const rows = await queryAfterReplay(listExtremeHistory(photos), 'SELECT badgeKey FROM badgeUnlocks');
  expect(rows.flat().sort()).toEqual([...BADGE_KEYS].sort());
});
