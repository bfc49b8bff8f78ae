import * as z from 'zod';

import { encodeIssue } from '../validation';
import {
  calendarDateSchema,
  defineOptional,
  defineRequiredText,
  defineText,
  idSchema,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  photoUrisSchema,
} from './fields';

export const VACCINE_PRESET_KEYS = [
  'rabies',
  'canine_core',
  'leptospirosis',
  'kennel_cough',
  'canine_influenza',
  'feline_core',
  'feline_leukemia',
  'internal_deworming',
  'external_parasite',
] as const;
export const ILLNESS_STATUSES = ['active', 'recovered', 'chronic'] as const;
export const ILLNESS_ENTRY_TYPES = ['medication', 'check', 'recovery'] as const;
export const MIN_WEIGHT_KG = 0.05;
export const MAX_WEIGHT_KG = 150;

const weightIssue = encodeIssue('weightOutOfRange', `${MIN_WEIGHT_KG}–${MAX_WEIGHT_KG} kg`);

export const vaccineDoseSchema = z
  .object({
    id: idSchema,
    petId: idSchema,
    presetKey: defineOptional(z.enum(VACCINE_PRESET_KEYS)),
    customName: defineOptional(defineText(MAX_NAME_LENGTH)),
    givenOn: calendarDateSchema,
    nextDueOn: calendarDateSchema,
    clinic: defineOptional(defineText(MAX_NAME_LENGTH)),
    note: defineOptional(defineText(MAX_LONG_TEXT_LENGTH)),
    /** True when the owner entered `nextDueOn` instead of accepting the computed date. */
    dueDateEdited: defineOptional(z.boolean()),
    /** True on a vaccine's latest dose removes that vaccine from due lists and reminders. */
    trackingStopped: defineOptional(z.boolean()),
    photoUris: photoUrisSchema.nullish().transform((photoUris) => photoUris ?? []),
  })
  .refine((dose) => dose.presetKey !== null || Boolean(dose.customName?.trim()), {
    path: ['customName'],
    error: encodeIssue('required'),
  });

export const illnessCaseSchema = z.object({
  id: idSchema,
  petId: idSchema,
  title: defineRequiredText(MAX_NAME_LENGTH),
  startedOn: calendarDateSchema,
  status: z.enum(ILLNESS_STATUSES),
  /** The last day of a recovered case. */
  recoveredOn: defineOptional(calendarDateSchema),
  notes: defineText(MAX_LONG_TEXT_LENGTH),
  photoUris: photoUrisSchema,
});

export const illnessEntrySchema = z.object({
  id: idSchema,
  caseId: idSchema,
  date: calendarDateSchema,
  type: z.enum(ILLNESS_ENTRY_TYPES),
  text: defineText(MAX_LONG_TEXT_LENGTH),
  photoUris: photoUrisSchema,
});

export const weightEntrySchema = z.object({
  id: idSchema,
  petId: idSchema,
  date: calendarDateSchema,
  kg: z.number().min(MIN_WEIGHT_KG, weightIssue).max(MAX_WEIGHT_KG, weightIssue),
});

export type VaccinePresetKey = (typeof VACCINE_PRESET_KEYS)[number];
export type VaccineDose = z.output<typeof vaccineDoseSchema>;
export type IllnessCase = z.output<typeof illnessCaseSchema>;
export type IllnessEntry = z.output<typeof illnessEntrySchema>;
export type WeightEntry = z.output<typeof weightEntrySchema>;
