import * as z from 'zod';

import type { CalendarDate } from '../../../domain/dates';
import { definePastDateInput, defineTextInput } from '../../../domain/formFields';
import { formatCoordinates, getCoordinates } from '../../../domain/geography/coordinates';
import { parseCoordinates } from '../../../domain/geography/parseCoordinates';
import { type CheckIn, checkInSchema } from '../../../domain/schemas';
import { encodeIssue } from '../../../domain/validation';

/** Returns the text with which the coordinates field shows `checkIn`. */
export function getCoordinatesText(checkIn: CheckIn): string {
  const coordinates = getCoordinates(checkIn);
  return coordinates ? formatCoordinates(coordinates) : '';
}

function defineCoordinatesInput(storedCheckIn: CheckIn | null) {
  return z.string().transform((text, context): Pick<CheckIn, 'lat' | 'lng'> => {
    // The field shows rounded degrees, so unchanged text keeps the stored precision.
    if (storedCheckIn && text === getCoordinatesText(storedCheckIn))
      return { lat: storedCheckIn.lat, lng: storedCheckIn.lng };
    const result = parseCoordinates(text);
    if ('coordinates' in result) return result.coordinates ?? { lat: null, lng: null };
    context.addIssue(encodeIssue(result.error));
    return z.NEVER;
  });
}

export function createCheckInFormSchema(today: CalendarDate, storedCheckIn: CheckIn | null) {
  const { shape } = checkInSchema;
  return z.object({
    placeName: defineTextInput(shape.placeName),
    city: defineTextInput(shape.city),
    photoUris: shape.photoUris,
    placeType: shape.placeType,
    coordinates: defineCoordinatesInput(storedCheckIn),
    date: definePastDateInput(today, storedCheckIn?.date),
    favorite: shape.favorite,
    description: defineTextInput(shape.description),
  });
}

export type CheckInFormValues = z.input<ReturnType<typeof createCheckInFormSchema>>;
