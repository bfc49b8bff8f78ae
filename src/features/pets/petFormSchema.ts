import * as z from 'zod';

import type { CalendarDate } from '../../domain/dates';
import { defineOptionalTextInput, definePastDateInput, defineTextInput } from '../../domain/formFields';
import { type Pet, petSchema } from '../../domain/schemas';
import { encodeIssue } from '../../domain/validation';

export function createPetFormSchema(today: CalendarDate, storedPet: Pet | null) {
  const { shape } = petSchema;
  return z
    .object({
      avatarUri: shape.avatarUri,
      name: defineTextInput(shape.name),
      breed: defineOptionalTextInput(shape.breed),
      species: shape.species,
      sex: shape.sex,
      birthDate: definePastDateInput(today, storedPet?.birthDate).nullable(),
      arrivalDate: definePastDateInput(today, storedPet?.arrivalDate).nullable(),
    })
    .refine(
      ({ birthDate, arrivalDate }) => {
        const areUnchanged = birthDate === storedPet?.birthDate && arrivalDate === storedPet.arrivalDate;
        return areUnchanged || birthDate === null || arrivalDate === null || arrivalDate >= birthDate;
      },
      { path: ['arrivalDate'], error: encodeIssue('arrivalBeforeBirth') },
    );
}
