import { useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { type CaseOption, caseOptionsQuery, medicationQuery } from '../../data/repositories/medications';
import type { Writer } from '../../data/writer';
import { toCalendarDate } from '../../domain/dates';
import type { Medication } from '../../domain/medications/doses';
import { hasHistory, reviseSchedule, type ScheduleChanges } from '../../domain/medications/revisions';
import type { MedicationSchedule, Pet } from '../../domain/schemas';
import { usePlatform } from '../../platform/PlatformContext';
import { ChoiceField, DateField, Header, Hint, RowGroup, Screen, Section, TextField } from '../../ui';
import {
  QueryFallback,
  RecordForm,
  RecordFormLoader,
  useCurrentDate,
  useCurrentPet,
  useDeleteWithUndo,
  usePets,
  useRecordForm,
} from '../common';
import { createMedicationFormSchema } from './medicationFormSchema';
import { FrequencyFields, TimesField } from './scheduleFields';

interface MedicationFormProps {
  pet: Pet;
  medication: Medication | null;
  caseId: string | null;
  caseOptions: CaseOption[];
}

function MedicationForm({ pet, medication, caseId, caseOptions }: MedicationFormProps): ReactElement {
  const { t } = useTranslation();
  const { clock, device } = usePlatform();
  const today = useCurrentDate();
  const deleteWithUndo = useDeleteWithUndo();
  const schedule = medication?.schedule;
  const medicationWithHistory = medication && hasHistory(medication, today) ? medication : null;
  const schema = createMedicationFormSchema({
    today,
    decimalSeparator: device.getLocale().decimalSeparator,
    scheduleWithHistory: medicationWithHistory?.schedule ?? null,
  });
  const form = useRecordForm(schema, {
    name: schedule?.name ?? '',
    dose: schedule?.dose ?? '',
    times: schedule?.times ?? ['08:00'],
    frequency: schedule && schedule.intervalDays > 1 ? 'interval' : 'daily',
    intervalDays: String(schedule?.intervalDays ?? 1),
    startsOn: schedule?.startsOn ?? today,
    nextDoseOn: null,
    endsOn: schedule?.endsOn ?? null,
    caseId,
  });

  async function saveSchedule(writer: Writer, changes: ScheduleChanges): Promise<MedicationSchedule> {
    const now = clock.getNow();
    const date = toCalendarDate(now);
    // A notification action can log a dose while the form is open, so the logs are read again here.
    const stored =
      schedule && (await medicationQuery.run(writer.session, { scheduleId: schedule.id, today: date }));
    return writer.save(
      'medicationSchedules',
      stored ? reviseSchedule(stored, changes, now) : { ...changes, petId: pet.id, trackedFrom: date },
    );
  }

  return (
    <RecordForm
      form={form}
      title={t(schedule ? 'medications.form.editTitle' : 'medications.form.addTitle')}
      pet={pet}
      save={saveSchedule}
      onDelete={schedule && (() => deleteWithUndo('medicationSchedules', schedule.id))}
    >
      <Section>
        <RowGroup>
          <TextField
            name="name"
            label={t('medications.form.name')}
            placeholder={t('medications.form.namePlaceholder')}
            autoCorrect={false}
            returnKeyType="next"
          />
          <TextField
            name="dose"
            label={t('medications.form.dose')}
            placeholder={t('medications.form.dosePlaceholder')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </RowGroup>
        {medicationWithHistory && <Hint icon={History}>{t('medications.form.historyHint')}</Hint>}
      </Section>
      <FrequencyFields medicationWithHistory={medicationWithHistory} />
      <TimesField />
      <Section title={t('medications.form.dates')}>
        <RowGroup>
          {!medicationWithHistory && (
            <DateField name="startsOn" label={t('medications.form.startsOn')} allowsFuture />
          )}
          <DateField name="endsOn" label={t('medications.form.endsOn')} allowsFuture optional />
        </RowGroup>
        <Hint>{t('medications.form.endHint')}</Hint>
      </Section>
      {caseOptions.length > 0 && (
        <ChoiceField
          name="caseId"
          label={t('medications.form.case')}
          options={[
            { value: null, label: t('medications.form.noCase') },
            ...caseOptions.map(({ id, title }) => ({ value: id, label: title })),
          ]}
        />
      )}
    </RecordForm>
  );
}

/** A new schedule for the route's `caseId` belongs to that case's pet, who need not be the selected one. */
function MedicationFormLoader({ schedule }: { schedule: MedicationSchedule | null }): ReactElement {
  const parameters = useLocalSearchParams<{ caseId?: string }>();
  const pets = usePets();
  const today = useCurrentDate();
  const currentPet = useCurrentPet();
  const caseId = schedule ? schedule.caseId : (parameters.caseId ?? null);
  const casesQuery = useLiveQuery(caseOptionsQuery, { petId: currentPet.id, caseId });
  const storedQuery = useLiveQuery(
    medicationQuery,
    { scheduleId: schedule?.id ?? '', today },
    { keepsPreviousResult: true },
  );

  if (!casesQuery.data || storedQuery.data === undefined) {
    return (
      <Screen header={<Header navigation="close" />} scrolls={false}>
        <QueryFallback queries={[casesQuery, storedQuery]} heights={[128, 72, 136]} />
      </Screen>
    );
  }
  const linkedCase = casesQuery.data.find(({ id }) => id === caseId);
  return (
    <MedicationForm
      pet={pets.find(({ id }) => id === linkedCase?.petId) ?? currentPet}
      medication={storedQuery.data}
      caseId={linkedCase?.id ?? null}
      caseOptions={casesQuery.data}
    />
  );
}

export function MedicationEditScreen(): ReactElement {
  return (
    <RecordFormLoader kind="medicationSchedules">
      {(schedule) => <MedicationFormLoader schedule={schedule} />}
    </RecordFormLoader>
  );
}
