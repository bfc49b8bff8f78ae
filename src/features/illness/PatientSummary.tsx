import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseSummary } from '../../data/repositories/illness';
import type { Weight } from '../../data/repositories/weights';
import { getAge } from '../../domain/petAge';
import type { MedicationSchedule } from '../../domain/schemas';
import { describeSchedule } from '../../i18n/describeMedication';
import { useFormatter } from '../../i18n/FormatterContext';
import { Card, type ColorName, Column, Pair, Row, RowGroup, Text, useTheme } from '../../ui';
import { joinDetails, PetAvatar, useCurrentDate, useCurrentPet, useDetailsLayout } from '../common';
import { describeCasePeriod, describeKilograms, describeSex } from './descriptions';
import { ExpandableText } from './ExpandableText';

function Figure({
  label,
  value,
  detail,
}: {
  label: string;
  value: string | null;
  detail: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Card accessible style={{ flexGrow: 1, gap: 0, paddingVertical: 12 }}>
      <Text variant="caption" strong color="textMuted">
        {label}
      </Text>
      {value === null ? (
        <Text color="textMuted">{t('illness.vetView.notRecorded')}</Text>
      ) : (
        <Text variant="title" maxScale={isLargeText ? undefined : 1}>
          {value}
        </Text>
      )}
      {detail !== null && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </Card>
  );
}

interface FactProps {
  label: string;
  labelColor?: ColorName;
  backgroundColor?: string;
  children: ReactNode;
}

function Fact({ label, labelColor = 'textMuted', backgroundColor, children }: FactProps): ReactElement {
  return (
    <Column gap={4} style={{ paddingHorizontal: 16, paddingVertical: 12, backgroundColor }}>
      <Text role="heading" variant="caption" strong color={labelColor}>
        {label}
      </Text>
      {children}
    </Column>
  );
}

function NamedDetail({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <Column>
      <Text strong>{name}</Text>
      <Text variant="label" color="textMuted">
        {detail}
      </Text>
    </Column>
  );
}

interface PatientSummaryProps {
  weight: Weight | null;
  ongoingCases: CaseSummary[];
  currentSchedules: MedicationSchedule[];
}

/** What a vet asks first, whichever case is being shown. */
export function PatientSummary({
  weight,
  ongoingCases,
  currentSchedules,
}: PatientSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const formatter = useFormatter();
  const layOutDetails = useDetailsLayout();
  const pet = useCurrentPet();
  const age = getAge(pet, useCurrentDate());

  return (
    <Column gap={12}>
      <Row gap={14}>
        {!isLargeText && <PetAvatar pet={pet} size={68} />}
        <Column fill>
          <Text role="heading" variant="title">
            {pet.name}
          </Text>
          <Text variant="label" color="textMuted">
            {layOutDetails(
              joinDetails(pet.breed || t(`common.species.${pet.species}`), describeSex(pet, formatter)),
            )}
          </Text>
        </Column>
      </Row>
      <Pair
        first={
          <Figure
            label={t('illness.vetView.age')}
            value={age && formatter.formatAge(age)}
            detail={pet.birthDate && formatter.formatDate(pet.birthDate, 'medium')}
          />
        }
        second={
          <Figure
            label={t('illness.vetView.weight')}
            value={weight && formatter.formatWeight(weight.kg)}
            detail={
              weight &&
              joinDetails(
                describeKilograms(weight.kg, formatter),
                formatter.formatDate(weight.date, 'medium'),
              )
            }
          />
        }
      />
      <RowGroup>
        {pet.allergies ? (
          <Fact
            label={t('illness.vetView.allergies')}
            labelColor="danger"
            backgroundColor={colors.dangerTint}
          >
            <ExpandableText strong text={pet.allergies} />
          </Fact>
        ) : (
          <Fact label={t('illness.vetView.allergies')}>
            <Text color="textMuted">{t('illness.vetView.notRecorded')}</Text>
          </Fact>
        )}
        {ongoingCases.length > 0 && (
          <Fact label={t('illness.vetView.conditions')}>
            {ongoingCases.map((summary) => (
              <NamedDetail
                key={summary.id}
                name={summary.title}
                detail={layOutDetails(
                  joinDetails(
                    t(`illness.statuses.${summary.status}`),
                    describeCasePeriod(summary, formatter),
                  ),
                )}
              />
            ))}
          </Fact>
        )}
        {currentSchedules.length > 0 && (
          <Fact label={t('illness.vetView.currentMedications')}>
            {currentSchedules.map((schedule) => (
              <NamedDetail
                key={schedule.id}
                name={schedule.name}
                detail={layOutDetails(describeSchedule(schedule, formatter))}
              />
            ))}
          </Fact>
        )}
      </RowGroup>
    </Column>
  );
}
