import { addDays, type CalendarDate, countDaysBetween, countFullMonthsBetween } from './dates';
import {
  MAX_DATE,
  type Species,
  VACCINE_PRESET_KEYS,
  type VaccineDose,
  type VaccinePresetKey,
} from './schemas';

export const DUE_SOON_DAYS = 30;

const DAYS_PER_WEEK = 7;

const VACCINE_PRESETS: Record<VaccinePresetKey, { species: 'dog' | 'cat' | 'both'; intervalDays: number }> = {
  rabies: { species: 'both', intervalDays: 365 },
  canine_core: { species: 'dog', intervalDays: 365 },
  leptospirosis: { species: 'dog', intervalDays: 365 },
  kennel_cough: { species: 'dog', intervalDays: 365 },
  canine_influenza: { species: 'dog', intervalDays: 365 },
  feline_core: { species: 'cat', intervalDays: 365 },
  feline_leukemia: { species: 'cat', intervalDays: 365 },
  internal_deworming: { species: 'both', intervalDays: 90 },
  external_parasite: { species: 'both', intervalDays: 30 },
};

export type VaccineState = 'overdue' | 'dueSoon' | 'ok';

/** The latest dose of one vaccine, which alone decides its state and reminders. */
export interface CurrentDose extends Pick<
  VaccineDose,
  'id' | 'petId' | 'presetKey' | 'customName' | 'givenOn' | 'nextDueOn' | 'dueDateEdited'
> {
  vaccineKey: string;
  trackingStopped: boolean;
}

/** The current dose of a vaccine that is tracked, of a pet that is not archived. */
export interface TrackedDose extends CurrentDose {
  petName: string;
}

export interface YoungAnimalInterval {
  intervalDays: number;
  reason: 'coreSeries' | 'firstCourse' | 'earlyDeworming' | 'monthlyDeworming';
}

interface DoseCircumstances {
  presetKey: VaccinePresetKey | null;
  givenOn: CalendarDate;
  birthDate: CalendarDate | null;
  /** True when no earlier dose of the vaccine is recorded. */
  isFirstDose: boolean;
}

type DoseDates = Pick<VaccineDose, 'presetKey' | 'givenOn' | 'nextDueOn' | 'dueDateEdited'>;

export function listPresetKeys(species: Species): VaccinePresetKey[] {
  return VACCINE_PRESET_KEYS.filter((key) => [species, 'both'].includes(VACCINE_PRESETS[key].species));
}

export function getStandardIntervalDays(presetKey: VaccinePresetKey): number {
  return VACCINE_PRESETS[presetKey].intervalDays;
}

export function getVaccineState(nextDueOn: CalendarDate, today: CalendarDate): VaccineState {
  if (nextDueOn < today) return 'overdue';
  return countDaysBetween(today, nextDueOn) <= DUE_SOON_DAYS ? 'dueSoon' : 'ok';
}

/** Returns the shorter interval of the WSAVA 2024 and ESCCAP guidelines, or null where none applies. */
export function findYoungAnimalInterval({
  presetKey,
  givenOn,
  birthDate,
  isFirstDose,
}: DoseCircumstances): YoungAnimalInterval | null {
  if (birthDate === null || givenOn < birthDate) return null;
  const ageInWeeks = Math.floor(countDaysBetween(birthDate, givenOn) / DAYS_PER_WEEK);
  switch (presetKey) {
    case 'canine_core':
    case 'feline_core':
      return ageInWeeks < 16 ? { intervalDays: 21, reason: 'coreSeries' } : null;
    case 'leptospirosis':
    case 'canine_influenza':
    case 'feline_leukemia':
      return isFirstDose && countFullMonthsBetween(birthDate, givenOn) < 12
        ? { intervalDays: 21, reason: 'firstCourse' }
        : null;
    case 'internal_deworming':
      if (ageInWeeks < 10) return { intervalDays: 14, reason: 'earlyDeworming' };
      return ageInWeeks <= 26 ? { intervalDays: 30, reason: 'monthlyDeworming' } : null;
    default:
      return null;
  }
}

/** Returns the days from `givenOn` to `nextDueOn`, and at least 1: an imported due date can be any date. */
export function countIntervalDays({
  givenOn,
  nextDueOn,
}: Pick<VaccineDose, 'givenOn' | 'nextDueOn'>): number {
  return Math.max(1, countDaysBetween(givenOn, nextDueOn));
}

/** A backup may lack `dueDateEdited`. A due date that no rule produces was then entered by the owner. */
export function hasManualDueDate(dose: DoseDates, birthDate: CalendarDate | null): boolean {
  if (dose.presetKey === null) return true;
  if (dose.dueDateEdited !== null) return dose.dueDateEdited;
  const computedIntervals = [
    getStandardIntervalDays(dose.presetKey),
    findYoungAnimalInterval({ ...dose, birthDate, isFirstDose: true })?.intervalDays,
  ];
  return !computedIntervals.includes(countIntervalDays(dose));
}

/** Returns the dates of the dose that "Given today" adds after `previousDose`. */
export function planRepeatDose(
  previousDose: DoseDates,
  birthDate: CalendarDate | null,
  givenOn: CalendarDate,
): DoseDates {
  const { presetKey } = previousDose;
  function createDates(intervalDays: number, dueDateEdited: boolean): DoseDates {
    const nextDueOn = addDays(givenOn, Math.min(intervalDays, countDaysBetween(givenOn, MAX_DATE)));
    return { presetKey, givenOn, nextDueOn, dueDateEdited };
  }

  const youngInterval = findYoungAnimalInterval({ presetKey, givenOn, birthDate, isFirstDose: false });
  if (youngInterval) return createDates(youngInterval.intervalDays, false);
  if (presetKey === null || hasManualDueDate(previousDose, birthDate))
    return createDates(countIntervalDays(previousDose), true);
  return createDates(getStandardIntervalDays(presetKey), false);
}
