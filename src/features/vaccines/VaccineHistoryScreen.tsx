import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLiveQuery, usePagedQuery } from '../../data/hooks';
import { currentDosesQuery, doseCountsQuery, doseHistoryQuery } from '../../data/repositories/vaccines';
import type { VaccineDose } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import {
  Column,
  goBack,
  Header,
  IconButton,
  IconTile,
  List,
  ListRow,
  Row,
  RowGroupItem,
  Screen,
  SectionTitle,
  Text,
  useTheme,
} from '../../ui';
import {
  getRecordHref,
  joinDetails,
  NotFoundScreen,
  PhotoStrip,
  QueryFallback,
  useCurrentPet,
} from '../common';
import { getVaccineIcon, getVaccineName } from './describeVaccine';
import { VaccineStatusCard } from './VaccineStatusCard';

function DoseRow({ dose, doseNumber }: { dose: VaccineDose; doseNumber: number }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <ListRow
        title={formatter.formatDate(dose.givenOn)}
        subtitle={joinDetails(
          t('vaccines.history.doseNumber', { number: doseNumber }),
          dose.clinic,
          dose.note,
        )}
        showsChevron
        onPress={() => router.push(getRecordHref('vaccineDoses', dose.id))}
      />
      {dose.photoUris.length > 0 && (
        <View style={{ paddingHorizontal: 16, paddingBottom: 16 }}>
          <PhotoStrip photoUris={dose.photoUris} size={56} />
        </View>
      )}
    </>
  );
}

/** One vaccine of the current pet, named by the route's `vaccineKey`. It closes when its last dose is deleted. */
export function VaccineHistoryScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const pet = useCurrentPet();
  const { vaccineKey = '' } = useLocalSearchParams<{ vaccineKey?: string }>();
  const currentQuery = useLiveQuery(currentDosesQuery, pet.id);
  const countsQuery = useLiveQuery(doseCountsQuery, pet.id);
  const historyQuery = usePagedQuery(doseHistoryQuery, { petId: pet.id, vaccineKey });
  const currentDose = currentQuery.data?.find((dose) => dose.vaccineKey === vaccineKey);
  const doses = historyQuery.data;

  const [hasHadDoses, setHasHadDoses] = useState(false);
  if (currentDose && !hasHadDoses) setHasHadDoses(true);
  const shouldClose = useIsFocused() && hasHadDoses && !currentDose;
  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose]);

  if (!currentQuery.data || !countsQuery.data || !doses) {
    return (
      <Screen header={<Header />} scrolls={false}>
        <QueryFallback queries={[currentQuery, countsQuery, historyQuery]} heights={[64, 220, 204]} />
      </Screen>
    );
  }
  if (!currentDose) return hasHadDoses ? null : <NotFoundScreen />;

  const doseCount = countsQuery.data[vaccineKey] ?? doses.length;
  const addButton = (
    <IconButton
      variant="primary"
      icon={Plus}
      label={t('vaccines.form.addTitle')}
      onPress={() => router.push({ pathname: '/vaccines/edit', params: { vaccineKey } })}
    />
  );
  const summary = (
    <Column gap={16} style={{ paddingBottom: 8 }}>
      <Row gap={12} align="flex-start">
        {!isLargeText && <IconTile icon={getVaccineIcon(currentDose)} tone="health" size={56} />}
        <Column fill>
          <Text role="heading" variant="title" maxScale={1.25} numberOfLines={4}>
            {getVaccineName(currentDose, t)}
          </Text>
          <Text color="textMuted">
            {joinDetails(pet.name, t('vaccines.doseCount', { count: doseCount }))}
          </Text>
        </Column>
      </Row>
      {pet.archivedOn === null && <VaccineStatusCard dose={currentDose} />}
      <SectionTitle>{t('vaccines.history.title')}</SectionTitle>
    </Column>
  );

  return (
    <Screen header={<Header trailing={addButton} />} scrolls={false}>
      <List
        data={doses}
        keyExtractor={(dose) => dose.id}
        ListHeaderComponent={summary}
        onEndReached={historyQuery.loadMore}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === doses.length - 1}>
            <DoseRow dose={item} doseNumber={doseCount - index} />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}
