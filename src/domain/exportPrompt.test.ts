import { isExportPromptDue } from './exportPrompt';

const LONG_AGO = '2024-01-01T18:00:00Z';
const DAYS_AGO_30 = '2026-05-15T18:00:00Z';
const DAYS_AGO_29 = '2026-05-16T18:00:00Z';

test.each([
  ['a pet added 29 days ago', DAYS_AGO_29, null, null, false],
  ['a pet added 30 days ago', DAYS_AGO_30, null, null, true],
  ['an export 29 days ago', LONG_AGO, DAYS_AGO_29, null, false],
  ['an export 30 days ago', LONG_AGO, DAYS_AGO_30, null, true],
  ['a dismissal 29 days ago', LONG_AGO, LONG_AGO, DAYS_AGO_29, false],
  ['a dismissal 30 days ago', LONG_AGO, LONG_AGO, DAYS_AGO_30, true],
])('the export prompt after %s', (_name, createdAt, lastExportedAt, exportPromptDismissedAt, expected) => {
  expect(isExportPromptDue([{ createdAt }], { lastExportedAt, exportPromptDismissedAt }, '2026-06-14')).toBe(
    expected,
  );
});
