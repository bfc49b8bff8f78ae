import { createI18n } from '../../i18n/createI18n';
import { describeProblem } from './describeProblem';

const { t } = createI18n('en');
const location = { key: 'expenses', index: 1, id: 'expense-2' };

test.each([
  [{ code: 'empty' }, 'The file is empty.'],
  [{ code: 'missingKey', field: 'pets' }, '“pets” is missing.'],
  [{ code: 'notList', location: { key: 'pets' } }, '“pets”: This should be a list.'],
  [{ code: 'duplicateId', location }, 'Expense 2 (expense-2): An earlier record has the same id.'],
  [
    {
      code: 'invalidValue',
      location: { key: 'schemaVersion' },
      value: '"1"',
      issue: { code: 'invalidValue' },
    },
    '“schemaVersion”: The value "1" is not allowed.',
  ],
  [
    {
      code: 'invalidValue',
      location,
      field: 'note',
      value: 'x'.repeat(30_000),
      issue: { code: 'tooLong', limit: '20000' },
    },
    `Expense 2 (expense-2): “note” cannot be ${'x'.repeat(59)}…. Up to 20,000 characters.`,
  ],
  [
    { code: 'elementTooLarge', location: { key: 'photos', index: 0 }, limit: 32 },
    'Photo 1: This is larger than the limit of 32 MB.',
  ],
  [{ code: 'tooManyRecords', limit: 2_000_000 }, 'The file has more than the limit of 2,000,000 records.'],
])('problem %# is described with its cause and record', (problem, expected) => {
  expect(describeProblem(t, problem)).toBe(expected);
});

test("a file's text is not interpreted as a translation key", () => {
  const problem = { code: 'duplicateId', location: { ...location, id: '$t(common.save) {{cause}}' } };
  expect(describeProblem(t, problem)).toBe(
    'Expense 2 ($t(common.save) {{cause}}): An earlier record has the same id.',
  );
});
