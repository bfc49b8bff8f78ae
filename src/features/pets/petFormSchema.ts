import * as z from 'zod';

import type { CalendarDate } from '../../domain/dates';
import { defineOptionalTextInput, definePastDateInput, defineTextInput } from '../../domain/formFields';
import { toDialableNumber } from '../../domain/phoneNumber';
import { type Pet, petSchema } from '../../domain/schemas';
import { encodeIssue } from '../../domain/validation';

function definePetDateInput(
  today: CalendarDate,
  storedPet: Pet | null,
  name: 'birthDate' | 'arrivalDate',
): z.ZodType<CalendarDate | null, CalendarDate | null> {
  const storedDate = storedPet?.[name];
  const archivedOn = storedPet?.archivedOn ?? null;
  return definePastDateInput(today, storedDate)
    .refine(
      (date) => archivedOn === null || date <= archivedOn || date === storedDate,
      encodeIssue('afterArchiveDate'),
    )
    .nullable();
}

export function createPetFormSchema(today: CalendarDate, storedPet: Pet | null) {
  const { shape } = petSchema;
  return z
    .object({
      avatarUri: shape.avatarUri,
      name: defineTextInput(shape.name),
      breed: defineOptionalTextInput(shape.breed),
      species: shape.species,
      sex: shape.sex,
      birthDate: definePetDateInput(today, storedPet, 'birthDate'),
      arrivalDate: definePetDateInput(today, storedPet, 'arrivalDate'),
      microchipNumber: defineOptionalTextInput(shape.microchipNumber),
      neutered: shape.neutered,
      allergies: defineOptionalTextInput(shape.allergies),
      vetName: defineOptionalTextInput(shape.vetName),
      vetPhone: defineOptionalTextInput(shape.vetPhone).refine(
        (phone) => phone === null || phone === storedPet?.vetPhone || toDialableNumber(phone) !== null,
        encodeIssue('invalidPhone'),
      ),
    })
    .refine(
      ({ birthDate, arrivalDate }) => {
        const areUnchanged = birthDate === storedPet?.birthDate && arrivalDate === storedPet.arrivalDate;
        return areUnchanged || birthDate === null || arrivalDate === null || arrivalDate >= birthDate;
      },
      { path: ['arrivalDate'], error: encodeIssue('arrivalBeforeBirth') },
    );
}
