import { useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../../data/hooks';
import { currentDosesQuery, doseSpansQuery, recentClinicsQuery } from '../../../data/repositories/vaccines';
import { saveDose } from '../../../data/repositories/vaccineWrites';
import type { CalendarDate } from '../../../domain/dates';
import type { VaccineDose } from '../../../domain/schemas';
import { normalizeName } from '../../../domain/text';
import type { VaccineIdentity } from '../../../domain/vaccineKey';
import { listPresetKeys } from '../../../domain/vaccines';
import { Header, Screen } from '../../../ui';
import {
  QueryFallback,
  RecordForm,
  RecordFormLoader,
  useCurrentDate,
  useCurrentPet,
  useDeleteWithUndo,
  useRecordForm,
} from '../../common';
import { DoseFields } from './DoseFields';
import { createDoseFormSchema, type DoseFormValues } from './doseFormSchema';
import { computeDueDate, type DoseFormContext, inferDueRule } from './dueDateOptions';

/** A new dose starts as the vaccine `vaccineKey`, or as rabies, which every species has. */
function createDefaultValues(
  context: DoseFormContext,
  today: CalendarDate,
  vaccineKey: string | undefined,
): DoseFormValues {
  const { storedDose, currentDoses } = context;
  const vaccine = storedDose ?? currentDoses.find((dose) => dose.vaccineKey === vaccineKey);
  const values: DoseFormValues = {
    presetKey: vaccine ? vaccine.presetKey : 'rabies',
    customName: vaccine?.customName ?? '',
    givenOn: storedDose?.givenOn ?? today,
    nextDueOn: storedDose?.nextDueOn ?? null,
    dueRule: storedDose && inferDueRule(storedDose, context),
    clinic: storedDose?.clinic ?? '',
    note: storedDose?.note ?? '',
    photoUris: storedDose?.photoUris ?? [],
  };
  return storedDose ? values : { ...values, nextDueOn: computeDueDate(values, context) };
}

/** Stores a newly typed name of a preset as that preset, so that its doses stay in one history. */
function resolveVaccine(
  { presetKey, customName }: VaccineIdentity,
  context: DoseFormContext,
  t: TFunction,
): VaccineIdentity {
  if (presetKey !== null || customName === null) return { presetKey, customName: null };
  const typedName = normalizeName(customName);
  const isKnownName = context.currentDoses.some((dose) => normalizeName(dose.customName ?? '') === typedName);
  const namedPreset = listPresetKeys(context.pet.species).find(
    (key) => normalizeName(t(`vaccines.presets.${key}`)) === typedName,
  );
  return namedPreset && !isKnownName
    ? { presetKey: namedPreset, customName: null }
    : { presetKey, customName };
}

function DoseForm({ context, clinics }: { context: DoseFormContext; clinics: string[] }): ReactElement {
  const { t } = useTranslation();
  const today = useCurrentDate();
  const deleteWithUndo = useDeleteWithUndo();
  const { vaccineKey } = useLocalSearchParams<{ vaccineKey?: string }>();
  const { pet, storedDose } = context;
  const form = useRecordForm(
    createDoseFormSchema(today, storedDose),
    createDefaultValues(context, today, vaccineKey),
  );

  return (
    <RecordForm
      form={form}
      title={t(storedDose ? 'vaccines.form.editTitle' : 'vaccines.form.addTitle')}
      pet={pet}
      save={(writer, values) =>
        saveDose(writer, { ...storedDose, ...values, ...resolveVaccine(values, context, t), petId: pet.id })
      }
      onDelete={storedDose ? () => deleteWithUndo('vaccineDoses', storedDose.id) : undefined}
    >
      <DoseFields context={context} clinics={clinics} />
    </RecordForm>
  );
}

function DoseFormLoader({ storedDose }: { storedDose: VaccineDose | null }): ReactElement {
  const pet = useCurrentPet();
  const currentDoses = useLiveQuery(currentDosesQuery, pet.id);
  const spans = useLiveQuery(doseSpansQuery, { petId: pet.id, excludedDoseId: storedDose?.id ?? null });
  const clinics = useLiveQuery(recentClinicsQuery, null);

  if (!currentDoses.data || !spans.data || !clinics.data) {
    return (
      <Screen header={<Header navigation="close" />} scrolls={false}>
        <QueryFallback queries={[currentDoses, spans, clinics]} heights={[220, 104, 200]} />
      </Screen>
    );
  }
  const context = { pet, storedDose, currentDoses: currentDoses.data, spans: spans.data };
  return <DoseForm context={context} clinics={clinics.data} />;
}

export function DoseEditScreen(): ReactElement {
  return (
    <RecordFormLoader kind="vaccineDoses">{(dose) => <DoseFormLoader storedDose={dose} />}</RecordFormLoader>
  );
}
