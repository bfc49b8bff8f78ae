import { ENTITY_KINDS, getSchema } from '../../src/data/entities';
import { findRow } from '../../src/data/repositories/records';
import { saveRecord } from '../../src/data/write';
import { openTestStore } from '../store';
import { DATASET_SHAPES, generateDataset, loadDataset } from '.';

const today = '2026-06-14';
const oneYear = generateDataset(DATASET_SHAPES.oneYear, { today });
const fifteenYears = generateDataset(DATASET_SHAPES.fifteenYears, { today });

test.each(ENTITY_KINDS)('generated %s pass their schema unchanged', (kind) => {
  expect(oneYear[kind].length).toBeGreaterThan(0);
  expect(oneYear[kind].map((record) => getSchema(kind).parse(record))).toEqual(oneYear[kind]);
});

test('fifteen years hold about 30,000 records', () => {
  expect(Object.values(fifteenYears).flat()).toHaveLength(30_021);
});

test('one year equals the last year of fifteen', () => {
  expect(fifteenYears.expenses.filter((expense) => expense.date > '2025-06-14')).toEqual(oneYear.expenses);
});

test('another seed gives other records', () => {
  expect(generateDataset(DATASET_SHAPES.oneYear, { today, seed: 'other' }).expenses).not.toEqual(
    oneYear.expenses,
  );
});

test('a loaded row equals the row that the write path stores', async () => {
  const store = await openTestStore();
  await loadDataset(store, oneYear);

  for (const kind of ENTITY_KINDS) {
    const record = oneYear[kind].at(-1);
    const readRow = () => store.database.read((session) => findRow(session, kind, record.id));
    const loadedRow = await readRow();
    await saveRecord(store, kind, record);
    expect(loadedRow).toEqual(await readRow());
  }
});
