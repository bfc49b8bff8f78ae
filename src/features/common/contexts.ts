import type { Preferences } from '../../data/repositories/settings';
import type { CalendarDate } from '../../domain/dates';
import type { Pet } from '../../domain/schemas';
import { createRequiredContext } from '../../platform/createRequiredContext';

export const [SettingsContext, useSettings] =
  createRequiredContext<Preferences['settings']>('SettingsContext');
export const [DeviceStateContext, useDeviceState] =
  createRequiredContext<Preferences['deviceState']>('DeviceStateContext');
/** Today's date. It updates at midnight and when the app becomes active. */
export const [CurrentDateContext, useCurrentDate] = createRequiredContext<CalendarDate>('CurrentDateContext');
export const [PetsContext, usePets] = createRequiredContext<Pet[]>('PetsContext');
/** The selected pet. Screens that need one are not rendered without it. */
export const [CurrentPetContext, useCurrentPet] = createRequiredContext<Pet>('CurrentPetContext');
