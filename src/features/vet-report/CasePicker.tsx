import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useLiveQuery, usePagedQuery } from '../../data/hooks';
import { caseSummaryQuery, ongoingCasesQuery, recoveredCasesQuery } from '../../data/repositories/illness';
import type { Species } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { Hint, List, ListRow, RowGroup, RowGroupItem, Sheet, useTheme } from '../../ui';
import { joinDetails, QueryFallback, useCurrentPet } from '../common';
import { describeCasePeriod } from '../illness';

const ROW_HEIGHT = 68;
const MAX_WINDOW_SHARE = 0.6;

interface CasePickerProps {
  petId: string;
  caseId: string | null;
  onChange(caseId: string): void;
}

function CaseOptions({
  petId,
  species,
  caseId,
  onChange,
}: CasePickerProps & { species: Species }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ongoing = useLiveQuery(ongoingCasesQuery, petId);
  const recovered = usePagedQuery(recoveredCasesQuery, petId);
  const { height: windowHeight } = useWindowDimensions();
  const { fontScale } = useTheme();
  const summaries = ongoing.data && recovered.data && [...ongoing.data, ...recovered.data];

  if (!summaries) {
    return (
      <View style={{ height: windowHeight * MAX_WINDOW_SHARE }}>
        <QueryFallback queries={[ongoing, recovered]} heights={[132]} species={species} />
      </View>
    );
  }
  // A virtualized list cannot take the height of its content, so that height is estimated.
  const estimatedHeight = (Math.max(summaries.length, 1) + 0.5) * ROW_HEIGHT * fontScale;
  return (
    <View style={{ height: Math.min(estimatedHeight, windowHeight * MAX_WINDOW_SHARE) }}>
      <List
        data={summaries}
        keyExtractor={({ id }) => id}
        onEndReached={recovered.loadMore}
        ListEmptyComponent={<Hint>{t('vetReport.scope.noCases')}</Hint>}
        renderItem={({ item: summary, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === summaries.length - 1}>
            <ListRow
              isChecked={summary.id === caseId}
              title={summary.title}
              subtitle={joinDetails(
                t(`illness.statuses.${summary.status}`),
                describeCasePeriod(summary, formatter),
              )}
              onPress={() => onChange(summary.id)}
            />
          </RowGroupItem>
        )}
      />
    </View>
  );
}

/** A row with the selected case. It opens the list of cases, which starts open while none is selected. */
export function CasePicker({ petId, caseId, onChange }: CasePickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { species } = useCurrentPet();
  const [isOpen, setIsOpen] = useState(caseId === null);
  const { data: summary } = useLiveQuery(caseSummaryQuery, caseId ?? '');

  function selectCase(selectedId: string): void {
    setIsOpen(false);
    onChange(selectedId);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          showsChevron
          title={summary?.title ?? t('vetReport.scope.chooseCase')}
          subtitle={summary ? describeCasePeriod(summary, formatter) : undefined}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet scrolls={false} title={t('vetReport.scope.chooseCase')} onClose={() => setIsOpen(false)}>
          <CaseOptions petId={petId} species={species} caseId={caseId} onChange={selectCase} />
        </Sheet>
      )}
    </>
  );
}
