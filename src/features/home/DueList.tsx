import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, RowGroup, Section } from '../../ui';
import { DueVaccineRow, useDueVaccines } from '../vaccines';

/** What is due today or overdue for every pet. It renders nothing when there is nothing to do. */
export function DueList(): ReactElement | null {
  const { t } = useTranslation();
  const vaccines = useDueVaccines();
  const vaccineDoses = vaccines.data ?? [];

  // An empty list would read as "nothing is due".
  if (vaccines.isError) {
    return (
      <Banner
        tone="warning"
        icon={CircleAlert}
        message={t('home.dueFailed')}
        actions={[{ label: t('common.tryAgain'), onPress: vaccines.retry }]}
      />
    );
  }
  if (vaccineDoses.length === 0) return null;
  return (
    <Section title={t('home.due')}>
      <RowGroup>
        {vaccineDoses.map((dose) => (
          <DueVaccineRow key={dose.id} dose={dose} />
        ))}
      </RowGroup>
    </Section>
  );
}
