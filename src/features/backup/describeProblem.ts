import type { TFunction } from 'i18next';

import type { BackupLocation, BackupProblem } from '../../data/backup/errors';
import { isEntityKind } from '../../data/backup/format';

const MAX_QUOTED_LENGTH = 60;

/** Keeps a damaged file's long text from filling the screen. */
function truncateText(text: string): string {
  if (text.length <= MAX_QUOTED_LENGTH) return text;
  return `${Array.from(text.slice(0, MAX_QUOTED_LENGTH)).slice(0, -1).join('')}…`;
}

function describeLocation(t: TFunction, { key, index, id }: BackupLocation): string {
  const quotedKey = t('backup.location.key', { key: truncateText(id ?? key) });
  if (index === undefined) return quotedKey;
  const name = key === 'photos' || isEntityKind(key) ? t(`backup.recordNames.${key}`) : truncateText(key);
  const number = index + 1;
  return id
    ? t('backup.location.recordWithId', { name, number, id: truncateText(id) })
    : t('backup.location.record', { name, number });
}

function describeCause(
  t: TFunction,
  { code, field = '', value = '', issue, limit = 0 }: BackupProblem,
): string {
  const key = code === 'invalidValue' && field !== '' ? 'invalidField' : code;
  const cause = t(`backup.problems.${key}`, { field, value: truncateText(value), limit });
  if (issue === undefined || issue.code === 'invalidValue') return cause;
  const rule =
    issue.code === 'invalidDate'
      ? t('backup.problems.dateRule')
      : t(`validation.${issue.code}`, { limit: issue.limit });
  return t('backup.problems.withRule', { cause, rule });
}

/** Returns one line that names why a file was refused, and the record where there is one. */
export function describeProblem(t: TFunction, problem: BackupProblem): string {
  const cause = describeCause(t, problem);
  if (problem.location === undefined) return cause;
  return t('backup.location.withCause', { location: describeLocation(t, problem.location), cause });
}
