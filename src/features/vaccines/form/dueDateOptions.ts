import type { DoseSpan } from '../../../data/repositories/vaccines';
import { addDays, type CalendarDate } from '../../../domain/dates';
import type { Pet, VaccineDose } from '../../../domain/schemas';
import { getVaccineKey } from '../../../domain/vaccineKey';
import {
  countIntervalDays,
  type CurrentDose,
  findYoungAnimalInterval,
  getStandardIntervalDays,
  hasManualDueDate,
  type YoungAnimalInterval,
} from '../../../domain/vaccines';
import type { DoseFormValues, IntervalRule } from './doseFormSchema';

/** The records that the dose form's suggestions depend on. */
export interface DoseFormContext {
  pet: Pet;
  storedDose: VaccineDose | null;
  currentDoses: CurrentDose[];
  /** Without `storedDose`. */
  spans: DoseSpan[];
}

export interface IntervalOption {
  rule: IntervalRule;
  intervalDays: number;
  reason?: YoungAnimalInterval['reason'];
}

type DoseSelection = Pick<DoseFormValues, 'presetKey' | 'customName' | 'givenOn'>;

export function findCurrentDose(
  selection: DoseSelection,
  { currentDoses }: DoseFormContext,
): CurrentDose | undefined {
  return currentDoses.find((dose) => dose.vaccineKey === getVaccineKey(selection));
}

export function findSpan(selection: DoseSelection, { spans }: DoseFormContext): DoseSpan | undefined {
  return spans.find((span) => span.vaccineKey === getVaccineKey(selection));
}

/** Returns the intervals on offer, the suggested one first. A custom vaccine's first dose has none. */
export function listIntervalOptions(selection: DoseSelection, context: DoseFormContext): IntervalOption[] {
  const { presetKey, givenOn } = selection;
  const { birthDate } = context.pet;
  const span = findSpan(selection, context);
  const isFirstDose = span === undefined || givenOn < span.firstGivenOn;
  const youngInterval = findYoungAnimalInterval({ presetKey, givenOn, birthDate, isFirstDose });
  const previousDose = context.storedDose ? undefined : findCurrentDose(selection, context);

  const options: IntervalOption[] = [];
  if (youngInterval) options.push({ rule: 'young', ...youngInterval });
  if (presetKey) options.push({ rule: 'standard', intervalDays: getStandardIntervalDays(presetKey) });
  if (previousDose && hasManualDueDate(previousDose, birthDate)) {
    const intervalDays = countIntervalDays(previousDose);
    if (options.every((option) => option.intervalDays !== intervalDays))
      options.push({ rule: 'previous', intervalDays });
  }
  return options;
}

export function computeDueDate(values: DoseFormValues, context: DoseFormContext): CalendarDate | null {
  if (values.dueRule === 'manual') return values.nextDueOn;
  const options = listIntervalOptions(values, context);
  const option = options.find(({ rule }) => rule === values.dueRule) ?? options[0];
  return option ? addDays(values.givenOn, option.intervalDays) : null;
}

/** Returns `standard` only where the owner preferred it to a young animal's interval. */
export function inferDueRule(dose: VaccineDose, context: DoseFormContext): DoseFormValues['dueRule'] {
  if (hasManualDueDate(dose, context.pet.birthDate)) return 'manual';
  const [, alternative] = listIntervalOptions({ ...dose, customName: '' }, context);
  return alternative?.intervalDays === countIntervalDays(dose) ? alternative.rule : null;
}
