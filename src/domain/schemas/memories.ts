import * as z from 'zod';

import { encodeIssue } from '../validation';
import {
  calendarDateSchema,
  defineOptional,
  defineRequiredText,
  defineText,
  idSchema,
  instantSchema,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  photoUrisSchema,
} from './fields';

export const PLACE_TYPES = [
  'park',
  'beach',
  'mountain',
  'restaurant',
  'cafe',
  'hotel',
  'vet_clinic',
  'grooming_shop',
  'pet_store',
  'friends_home',
  'other',
] as const;
export const MILESTONE_KEYS = [
  'came_home',
  'first_bath',
  'learned_name',
  'learned_shake',
  'first_walk',
  'first_trip',
  'first_sea',
  'first_snow',
  'first_birthday',
  'first_vet_visit',
  'met_best_friend',
] as const;
export const BADGE_KEYS = [
  'pet_created',
  'dose_count_1',
  'dose_count_5',
  'illness_case_count_1',
  'illness_case_recovered',
  'check_in_count_1',
  'city_count_2',
  'city_count_5',
  'check_in_beach',
  'check_in_mountain',
  'favorite_count_10',
  'diary_entry_count_1',
  'milestone_count_5',
  'expense_count_1',
  'expense_month_count_3',
  'weight_entry_count_10',
  'days_together_365',
] as const;
export const MAX_DESCRIPTION_LENGTH = 1_000;

const latitudeIssue = encodeIssue('latitudeOutOfRange');
const longitudeIssue = encodeIssue('longitudeOutOfRange');

export const checkInSchema = z.object({
  id: idSchema,
  petId: idSchema,
  placeName: defineRequiredText(MAX_NAME_LENGTH),
  placeType: z.enum(PLACE_TYPES),
  city: defineText(MAX_NAME_LENGTH),
  lat: defineOptional(z.number().min(-90, latitudeIssue).max(90, latitudeIssue)),
  lng: defineOptional(z.number().min(-180, longitudeIssue).max(180, longitudeIssue)),
  date: calendarDateSchema,
  description: defineText(MAX_DESCRIPTION_LENGTH),
  favorite: z.boolean(),
  photoUris: photoUrisSchema,
});

export const diaryEntrySchema = z.object({
  id: idSchema,
  petId: idSchema,
  milestoneKey: defineOptional(z.enum(MILESTONE_KEYS)),
  title: defineRequiredText(MAX_NAME_LENGTH),
  date: calendarDateSchema,
  text: defineText(MAX_LONG_TEXT_LENGTH),
  photoUris: photoUrisSchema,
});

export const badgeUnlockSchema = z.object({
  id: idSchema,
  petId: idSchema,
  badgeKey: z.enum(BADGE_KEYS),
  unlockedAt: instantSchema,
});

export const memoirSchema = z.object({
  id: idSchema,
  petId: idSchema,
  year: z.int().min(1900).max(9999),
  featuredPhotoUris: photoUrisSchema,
  closingNote: defineText(MAX_LONG_TEXT_LENGTH),
  exportedAt: defineOptional(instantSchema),
});

export type CheckIn = z.output<typeof checkInSchema>;
export type PlaceType = CheckIn['placeType'];
export type DiaryEntry = z.output<typeof diaryEntrySchema>;
export type MilestoneKey = (typeof MILESTONE_KEYS)[number];
export type BadgeUnlock = z.output<typeof badgeUnlockSchema>;
export type BadgeKey = BadgeUnlock['badgeKey'];
export type Memoir = z.output<typeof memoirSchema>;
