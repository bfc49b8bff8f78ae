import type { VaccineDose } from './schemas';
import { normalizeName } from './text';

/** Returns the key shared by all doses of one vaccine. The prefix keeps custom names apart from presets. */
export function getVaccineKey(dose: Pick<VaccineDose, 'presetKey' | 'customName'>): string {
  return dose.presetKey ?? `custom:${normalizeName(dose.customName ?? '')}`;
}
