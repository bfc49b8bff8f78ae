import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, LayoutShiftGuard, RowGroup, Section } from '../../ui';
import { DueMedicationRow, useDueMedications } from '../medications';
import { DueVaccineRow, useDueVaccines } from '../vaccines';

/** What is due today or overdue for every pet. It renders nothing when there is nothing to do. */
export function DueList(): ReactElement | null {
  const { t } = useTranslation();
  const medications = useDueMedications();
  const vaccines = useDueVaccines();
  const failedQueries = [medications, vaccines].filter((query) => query.isError);

  // An empty list would read as "nothing is due".
  if (failedQueries.length > 0) {
    return (
      <Banner
        tone="warning"
        icon={CircleAlert}
        message={t('home.dueFailed')}
        actions={[
          { label: t('common.tryAgain'), onPress: () => failedQueries.forEach((query) => query.retry()) },
        ]}
      />
    );
  }
  if (!medications.data || !vaccines.data || medications.data.length + vaccines.data.length === 0)
    return null;
  return (
    <Section title={t('home.due')}>
      <LayoutShiftGuard itemCount={medications.data.length + vaccines.data.length}>
        <RowGroup>
          {medications.data.map((item) => (
            <DueMedicationRow key={item.id} item={item} />
          ))}
          {vaccines.data.map((dose) => (
            <DueVaccineRow key={dose.id} dose={dose} />
          ))}
        </RowGroup>
      </LayoutShiftGuard>
    </Section>
  );
}
