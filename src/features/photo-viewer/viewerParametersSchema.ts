import * as z from 'zod';

import { photoUrisSchema } from '../../domain/schemas';

/** The route parameters of `getPhotoViewerHref`. A link can carry any text, and each URI becomes a file path. */
export const viewerParametersSchema = z
  .object({
    uris: z
      .string()
      .transform((uris) => uris.split(','))
      .pipe(photoUrisSchema),
    index: z.coerce.number().int().nonnegative().catch(0),
  })
  .transform(({ uris, index }) => ({ photoUris: uris, initialIndex: Math.min(index, uris.length - 1) }));
