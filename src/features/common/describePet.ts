import { getAge } from '../../domain/petAge';
import type { Pet } from '../../domain/schemas';
import type { Formatter } from '../../i18n/formatter';

export const DETAIL_SEPARATOR = ' · ';

/** Joins the parts that are present: `Shiba Inu · 3 years`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

export function describePet(pet: Pet, formatter: Formatter): string {
  const { t, today } = formatter.options;
  if (pet.archivedOn !== null) return t(`common.archived.${pet.archiveReason ?? 'passed_away'}`);
  const age = getAge(pet, today);
  return joinDetails(pet.breed || t(`common.species.${pet.species}`), age && formatter.formatAge(age));
}
