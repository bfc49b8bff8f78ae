import { useFormContext, useWatch } from 'react-hook-form';

import type { Coordinates } from '../../../domain/geography/coordinates';
import { parseCoordinates } from '../../../domain/geography/parseCoordinates';
import type { CheckInFormValues } from './checkInFormSchema';

type TextFieldName = 'city' | 'coordinates' | 'date' | 'description';

export function useFormText(name: TextFieldName): string {
  return useWatch<CheckInFormValues, TextFieldName>({ name });
}

/** Returns a function that fills a field as if the owner had typed in it. */
export function useSetFormText(): (name: TextFieldName, text: string) => void {
  const { setValue } = useFormContext<CheckInFormValues>();
  return (name, text) => setValue(name, text, { shouldDirty: true, shouldValidate: true });
}

/** Returns the form's position, or null while its text is empty or invalid. */
export function useFormCoordinates(): Coordinates | null {
  const result = parseCoordinates(useFormText('coordinates'));
  return 'coordinates' in result ? result.coordinates : null;
}
