import * as z from 'zod';

import { FAULTS } from './previewControls';
import { DATASET_NAMES } from './sample';

const STORAGE_KEY = 'previewOptions';
const PERMISSIONS = ['notifications', 'camera', 'location', 'library', 'exactAlarms'] as const;

const commaSeparatedList = z
  .string()
  .default('')
  .transform((text) => text.split(',').filter(Boolean));

const optionsSchema = z.object({
  /** `fontScale=2`: the system's text size factor. */
  fontScale: z.coerce.number().positive().default(1),
  /** `deny=camera,location`: the permissions that the owner refuses. `library` is saving to the photo library. */
  deny: commaSeparatedList.pipe(z.array(z.enum(PERMISSIONS))),
  /** `storage=NAME`: a separate database, files and notifications. */
  storage: z
    .string()
    .regex(/^[\w-]{1,24}$/)
    .default('default'),
  /** `dataset=sample`: records that are seeded once, into the dataset's own storage. */
  dataset: z.enum(DATASET_NAMES).optional(),
  /** `faults=databaseOpen`: the faults that are active from the start. Not kept across a reload. */
  faults: commaSeparatedList.pipe(z.array(z.enum(FAULTS))),
  /** `harness=true`: exposes the stand-ins to the contract suites instead of rendering the app. */
  harness: z.stringbool().default(false),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

/** Reads the options from the URL query. The router drops the query, so the tab's session keeps them. */
export function readPreviewOptions(): PreviewOptions {
  const parameters = {
    ...Object.fromEntries(new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '')),
    ...Object.fromEntries(new URLSearchParams(location.search)),
  };
  const options = optionsSchema.parse({ dataset: process.env.EXPO_PUBLIC_DATASET, ...parameters });
  sessionStorage.setItem(STORAGE_KEY, new URLSearchParams({ ...parameters, faults: '' }).toString());
  return options.dataset ? { ...options, storage: `${options.storage}-${options.dataset}` } : options;
}
