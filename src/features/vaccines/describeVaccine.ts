import type { TFunction } from 'i18next';
import Bug from 'lucide-react-native/icons/bug';
import PillIcon from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';

import { type CalendarDate, countDaysBetween } from '../../domain/dates';
import type { VaccineIdentity } from '../../domain/vaccineKey';
import { getVaccineState, type VaccineState } from '../../domain/vaccines';
import type { Formatter } from '../../i18n/formatter';
import type { IconComponent, Tone } from '../../ui';

export const STATE_TONES: Record<VaccineState, Tone> = {
  overdue: 'danger',
  dueSoon: 'warning',
  ok: 'health',
};

export function getVaccineName({ presetKey, customName }: VaccineIdentity, t: TFunction): string {
  return presetKey ? t(`vaccines.presets.${presetKey}`) : (customName ?? '');
}

export function getVaccineIcon({ presetKey }: VaccineIdentity): IconComponent {
  if (presetKey === 'external_parasite') return Bug;
  return presetKey === 'internal_deworming' ? PillIcon : Syringe;
}

/** `Overdue`, `Today`, `Tomorrow`, `In 6 days` or `OK`. */
export function describeState(nextDueOn: CalendarDate, formatter: Formatter): string {
  const { t, today } = formatter.options;
  const state = getVaccineState(nextDueOn, today);
  if (state !== 'dueSoon') return t(`vaccines.states.${state}`);
  const dayCount = countDaysBetween(today, nextDueOn);
  return dayCount <= 1 ? formatter.formatRelativeDate(nextDueOn) : t('vaccines.inDays', { count: dayCount });
}

/** `Was due 12 June`, `Due today` or `Due 20 June`. */
export function describeDueDate(nextDueOn: CalendarDate, formatter: Formatter): string {
  const { t, today } = formatter.options;
  if (nextDueOn === today) return t('vaccines.dueToday');
  return t(nextDueOn < today ? 'vaccines.wasDueOn' : 'vaccines.dueOn', {
    date: formatter.formatCompactDate(nextDueOn),
  });
}
