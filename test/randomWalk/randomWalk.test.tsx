import { globSync } from 'node:fs';

import { verifyHomeAgainstBackup } from './checkpoint';
import { Walker } from './Walker';

/** `WALK_SEED=any-text npx jest randomWalk` takes another walk. */
const SEED = process.env.WALK_SEED ?? 'mochi';
const ACTION_COUNT = 2_000;
/** Figures are compared along the way, because a later import or pet delete can remove the records. */
const CHECKPOINT_INTERVAL = 250;
const TIMEOUT_MS = 1_800_000;
const MIN_ROUTE_SHARE = 0.8;
const MIN_RECORD_COUNT = 3;
const MIN_TOTAL_RECORD_COUNT = 100;
const COLLECTIONS = [
  'vaccineDoses',
  'illnessCases',
  'illnessEntries',
  'medicationSchedules',
  'medicationLogs',
  'weightEntries',
  'expenses',
  'checkIns',
  'diaryEntries',
];

function countRecords(backups, collection) {
  return new Set(backups.flatMap((backup) => backup[collection].map(({ id }) => id))).size;
}

/** A walk that stays on a few screens or saves little would pass without having tested anything. */
function assertCoverage(visitedPathnames, backups) {
  const routeCount = globSync('src/app/**/[a-z]*.tsx').length;
  expect(visitedPathnames.size).toBeGreaterThanOrEqual(routeCount * MIN_ROUTE_SHARE);
  expect(COLLECTIONS.filter((name) => countRecords(backups, name) < MIN_RECORD_COUNT)).toEqual([]);
  const totalRecordCount = COLLECTIONS.reduce((sum, name) => sum + countRecords(backups, name), 0);
  expect(totalRecordCount).toBeGreaterThanOrEqual(MIN_TOTAL_RECORD_COUNT);
}

test(
  '2,000 random actions cause no failure, and Home’s figures equal those of an export',
  async () => {
    const walker = new Walker(SEED);
    const backups = [];
    await walker.startApp();
    for (let actionNumber = 1; actionNumber <= ACTION_COUNT; actionNumber += 1) {
      await walker.performRandomAction();
      if (actionNumber % CHECKPOINT_INTERVAL === 0) backups.push(await verifyHomeAgainstBackup(walker));
    }
    assertCoverage(walker.visitedPathnames, backups.filter(Boolean));
  },
  TIMEOUT_MS,
);
