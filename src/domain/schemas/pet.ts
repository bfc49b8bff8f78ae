import * as z from 'zod';

import {
  calendarDateSchema,
  defineOptional,
  defineRequiredText,
  defineText,
  idSchema,
  instantSchema,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  photoUriSchema,
} from './fields';

export const SPECIES = ['dog', 'cat', 'other'] as const;
export const SEXES = ['female', 'male', 'unknown'] as const;
export const ARCHIVE_REASONS = ['passed_away', 'rehomed'] as const;

const MAX_PET_NAME_LENGTH = 20;

export const petSchema = z.object({
  id: idSchema,
  name: defineRequiredText(MAX_PET_NAME_LENGTH),
  species: z.enum(SPECIES),
  breed: defineOptional(defineText(MAX_NAME_LENGTH)),
  sex: z.enum(SEXES),
  birthDate: defineOptional(calendarDateSchema),
  arrivalDate: defineOptional(calendarDateSchema),
  avatarUri: defineOptional(photoUriSchema),
  createdAt: instantSchema,
  microchipNumber: defineOptional(defineText(MAX_NAME_LENGTH)),
  neutered: defineOptional(z.boolean()),
  allergies: defineOptional(defineText(MAX_LONG_TEXT_LENGTH)),
  vetName: defineOptional(defineText(MAX_NAME_LENGTH)),
  vetPhone: defineOptional(defineText(MAX_NAME_LENGTH)),
  archivedOn: defineOptional(calendarDateSchema),
  archiveReason: defineOptional(z.enum(ARCHIVE_REASONS)),
});

export type Pet = z.output<typeof petSchema>;
export type Species = Pet['species'];
