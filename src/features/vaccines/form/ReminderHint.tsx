import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listReminderDates, VACCINE_REMINDER_TIME } from '../../../domain/reminders/vaccineReminders';
import { useFormatter } from '../../../i18n/FormatterContext';
import { usePlatform } from '../../../platform/PlatformContext';
import { Hint } from '../../../ui';
import { useNotificationPermission, useSettings } from '../../common';
import type { DoseFormValues } from './doseFormSchema';
import { type DoseFormContext, findCurrentDose, findSpan } from './dueDateOptions';

/** Says when the first reminder for the form's dose will come, or why there will be none. */
export function ReminderHint({
  values,
  context,
}: {
  values: DoseFormValues;
  context: DoseFormContext;
}): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const formatter = useFormatter();
  const { reminderLeadDays } = useSettings();
  const { status } = useNotificationPermission();
  if (values.nextDueOn === null || context.pet.archivedOn !== null) return null;

  const span = findSpan(values, context);
  if (span && values.givenOn < span.lastGivenOn)
    return <Hint icon={BellOff}>{t('vaccines.form.reminder.history')}</Hint>;
  if (context.storedDose && findCurrentDose(values, context)?.trackingStopped)
    return <Hint icon={BellOff}>{t('vaccines.form.reminder.stopped')}</Hint>;

  const [firstDate] = listReminderDates(values.nextDueOn, reminderLeadDays, clock.getNow());
  if (firstDate === undefined) return <Hint icon={BellOff}>{t('vaccines.form.reminder.past')}</Hint>;
  if (status === 'denied') return <Hint icon={BellOff}>{t('vaccines.form.reminder.denied')}</Hint>;
  return (
    <Hint icon={Bell}>
      {t('vaccines.form.reminder.scheduled', {
        date: formatter.formatDate(firstDate),
        time: formatter.formatTime(VACCINE_REMINDER_TIME),
      })}
    </Hint>
  );
}
