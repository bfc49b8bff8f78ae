import type { VaccineDose } from './schemas';
import { normalizeName } from './text';

export type VaccineIdentity = Pick<VaccineDose, 'presetKey' | 'customName'>;

/** Returns the key shared by all doses of one vaccine. The prefix keeps custom names apart from presets. */
export function getVaccineKey(dose: VaccineIdentity): string {
  return dose.presetKey ?? `custom:${normalizeName(dose.customName ?? '')}`;
}
