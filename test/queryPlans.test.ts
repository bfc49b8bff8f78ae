import { SCREEN_CASES } from '../benchmarks/screens';
import { ENTITY_KINDS } from '../src/data/entities';
import { DATASET_SHAPES, FIRST_PET_ID, generateDataset, loadDataset } from './datasets';
import { openTestStore } from './store';

const today = '2026-06-14';
/** The list of pets is short and is always read whole. */
const RECORD_TABLES = ENTITY_KINDS.filter((kind) => kind !== 'pets');
const TABLE_WITH_ALIAS = new RegExp(`\\b(?:${RECORD_TABLES.join('|')})"?\\s+(?:AS\\s+)?"?(\\w+)`, 'gi');
/** Building an automatic index also reads the whole table. */
const FULL_SCAN = /^SCAN (\w+)|^SEARCH (\w+) USING AUTOMATIC/;

let store;
let connection;

beforeAll(async () => {
  store = await openTestStore();
  connection = await store.database.read(async (session) => session.connection);
  await loadDataset(store, generateDataset(DATASET_SHAPES.oneYear, { today }));
});

async function recordStatements(task) {
  const querySpy = jest.spyOn(connection, 'query');
  try {
    await task();
    return [...querySpy.mock.calls];
  } finally {
    querySpy.mockRestore();
  }
}

async function findFullScans(sql, parameters = []) {
  const aliases = [...sql.matchAll(TABLE_WITH_ALIAS)].map((match) => match[1]);
  const tableNames = new Set([...RECORD_TABLES, ...aliases]);
  const plan = await connection.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return plan
    .map((row) => row[3])
    .filter((step) =>
      FULL_SCAN.exec(step)
        ?.slice(1)
        .some((name) => tableNames.has(name)),
    );
}

test.each([
  ['SELECT * FROM expenses WHERE note IS NULL', ['SCAN expenses']],
  ['SELECT * FROM expenses AS expense WHERE note IS NULL', ['SCAN expense']],
  ["SELECT * FROM expenses WHERE petId = 'pet-0'", []],
])('the full scans of %s are %j', async (sql, expected) => {
  expect(await findFullScans(sql)).toEqual(expected);
});

for (const screenCase of SCREEN_CASES) {
  test(`${screenCase.name} scans no record table fully`, async () => {
    const statements = await recordStatements(() => screenCase.run({ store, petId: FIRST_PET_ID, today }));

    expect(statements).not.toHaveLength(0);
    for (const [sql, parameters] of statements) {
      expect({ sql, fullScans: await findFullScans(sql, parameters) }).toEqual({ sql, fullScans: [] });
    }
  });
}
