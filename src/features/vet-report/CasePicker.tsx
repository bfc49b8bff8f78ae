import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery, usePagedQuery } from '../../data/hooks';
import { caseSummaryQuery, ongoingCasesQuery, recoveredCasesQuery } from '../../data/repositories/illness';
import { useFormatter } from '../../i18n/FormatterContext';
import { Button, Hint, Icon, ListRow, LoadingState, RowGroup, Sheet } from '../../ui';
import { joinDetails, LoadErrorState } from '../common';
import { describeCasePeriod } from '../illness';

interface CasePickerProps {
  petId: string;
  caseId: string | null;
  onChange(caseId: string): void;
}

function CaseOptions({ petId, caseId, onChange }: CasePickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ongoing = useLiveQuery(ongoingCasesQuery, petId);
  const recovered = usePagedQuery(recoveredCasesQuery, petId);
  if (ongoing.isError || recovered.isError)
    return <LoadErrorState onRetry={() => [ongoing, recovered].forEach((query) => query.retry())} />;
  if (!ongoing.data || !recovered.data) return <LoadingState heights={[132]} />;

  const summaries = [...ongoing.data, ...recovered.data];
  if (summaries.length === 0) return <Hint>{t('vetReport.scope.noCases')}</Hint>;
  return (
    <>
      <RowGroup>
        {summaries.map((summary) => (
          <ListRow
            key={summary.id}
            role="radio"
            aria-checked={summary.id === caseId}
            title={summary.title}
            subtitle={joinDetails(
              t(`illness.statuses.${summary.status}`),
              describeCasePeriod(summary, formatter),
            )}
            trailing={summary.id === caseId && <Icon icon={Check} color="primary" />}
            onPress={() => onChange(summary.id)}
          />
        ))}
      </RowGroup>
      {recovered.hasMore && (
        <Button variant="plain" label={t('vetReport.scope.moreCases')} onPress={recovered.loadMore} />
      )}
    </>
  );
}

/** A row with the selected case. It opens the list of cases, which starts open while none is selected. */
export function CasePicker({ petId, caseId, onChange }: CasePickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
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
        <Sheet title={t('vetReport.scope.chooseCase')} onClose={() => setIsOpen(false)}>
          <CaseOptions petId={petId} caseId={caseId} onChange={selectCase} />
        </Sheet>
      )}
    </>
  );
}
