import type * as z from 'zod';

import { decodeIssue } from '../../domain/validation';
import { type BackupLocation, type BackupProblem, InvalidBackupError } from './errors';
import { type Element, parseJson } from './jsonSplitter';

function isObject(value: unknown): value is Record<PropertyKey, unknown> {
  return typeof value === 'object' && value !== null;
}

function countMembers(value: unknown): number {
  if (!isObject(value)) return 0;
  const children = Object.values(value);
  const ownCount = Array.isArray(value) ? 0 : children.length;
  return children.reduce<number>((count, child) => count + countMembers(child), ownCount);
}

/** `JSON.parse` keeps only the last of two equal keys, so the result then has fewer members than the text. */
function hasDuplicateKey(value: unknown, { memberCount }: Element): boolean {
  if (!isObject(value)) return false;
  const isFlatObject = !Array.isArray(value) && Object.keys(value).length === memberCount;
  return !isFlatObject && countMembers(value) !== memberCount;
}

function addRecordId(location: BackupLocation, value: unknown): BackupLocation {
  const id = isObject(value) ? (value.id ?? value.uri) : undefined;
  return typeof id === 'string' ? { ...location, id } : location;
}

function describeIssue({ path, message }: z.core.$ZodIssue, value: unknown): BackupProblem {
  const fieldValue = path.reduce((parent, key) => (isObject(parent) ? parent[key] : undefined), value);
  const field = path.length > 0 ? String(path[0]) : undefined;
  if (fieldValue === undefined) return { code: 'missingKey', field };
  return { code: 'invalidValue', field, value: JSON.stringify(fieldValue), issue: decodeIssue(message) };
}

/** Parses and validates `element`. A refusal names `location`, the record's id and the field. */
export function parseElement<Output>(
  element: Element,
  schema: z.ZodType<Output>,
  location: BackupLocation,
): Output {
  const value = parseJson(element.text, location);
  if (hasDuplicateKey(value, element)) {
    throw new InvalidBackupError({ code: 'duplicateKey', location: addRecordId(location, value) });
  }
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [problem] = result.error.issues.slice(0, 1).map((issue) => describeIssue(issue, value));
  throw new InvalidBackupError({ code: 'invalidValue', ...problem, location: addRecordId(location, value) });
}
