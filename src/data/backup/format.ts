import * as z from 'zod';

import { photoUriSchema, settingsSchema } from '../../domain/schemas';
import { ENTITIES, type EntityKind } from '../entities';

/** Importers ignore unknown fields, so every new field or collection must increment this. */
export const SCHEMA_VERSION = 1;

/** Collections that are not listed here may be absent or null. */
export const REQUIRED_KEYS = [
  'schemaVersion',
  'exportedAt',
  'settings',
  'pets',
  'vaccineDoses',
  'illnessCases',
  'illnessEntries',
  'weightEntries',
  'expenses',
  'checkIns',
  'diaryEntries',
  'badgeUnlocks',
  'memoirs',
];

function omitNullFields(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).filter(([, fieldValue]) => fieldValue !== null));
}

/** A setting that the file lacks is absent from the result, so the phone keeps its own value. */
export const backupSettingsSchema = z.preprocess(
  omitNullFields,
  settingsSchema.partial().required({ weightUnit: true, reminderLeadDays: true }),
);

/** The MD5 comparison validates `base64`; a regular expression over it would halve the import speed. */
export const backupPhotoSchema = z.object({
  uri: photoUriSchema,
  md5: z.string().regex(/^[0-9a-f]{32}$/i),
  base64: z.string(),
});

export type BackupSettings = z.output<typeof backupSettingsSchema>;
export type BackupPhoto = z.output<typeof backupPhotoSchema>;

export function isEntityKind(key: string): key is EntityKind {
  return Object.hasOwn(ENTITIES, key);
}
