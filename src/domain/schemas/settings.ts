import * as z from 'zod';

import { defineOptional, idSchema, instantSchema } from './fields';

export const WEIGHT_UNITS = ['kg', 'jin', 'lb'] as const;
export const REMINDER_LEAD_DAYS = [0, 1, 3, 7] as const;
export const LANGUAGES = ['en', 'zh-Hans'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** The owner's preferences. They are part of a backup. */
export const settingsSchema = z.object({
  weightUnit: z.enum(WEIGHT_UNITS),
  reminderLeadDays: z.literal(REMINDER_LEAD_DAYS),
  /** ISO 4217 code. */
  currency: z.string().regex(/^[A-Z]{3}$/),
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(THEME_PREFERENCES),
  onlineTilesEnabled: z.boolean(),
});

/** State that describes this installation. It is not part of a backup. */
export const deviceStateSchema = z.object({
  selectedPetId: defineOptional(idSchema),
  /** Name of the directory, inside the data directory, that holds the current photos. */
  photoDirectoryName: z.string().default('photos'),
  lastExportedAt: defineOptional(instantSchema),
  exportPromptDismissedAt: defineOptional(instantSchema),
  /** IANA name of the time zone in which the owner last confirmed the medication times. */
  confirmedTimeZone: defineOptional(z.string()),
});

export type Settings = z.output<typeof settingsSchema>;
export type DeviceState = z.output<typeof deviceStateSchema>;
export type WeightUnit = Settings['weightUnit'];
export type Language = (typeof LANGUAGES)[number];

export function createDefaultSettings(currency: string): Settings {
  return {
    weightUnit: 'kg',
    reminderLeadDays: 3,
    currency,
    language: 'system',
    theme: 'system',
    onlineTilesEnabled: true,
  };
}
