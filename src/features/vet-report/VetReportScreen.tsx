import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { reportRecordsQuery } from '../../data/repositories/vetReport';
import type { DateRange } from '../../domain/dates';
import { getEarlierDate, getLaterDate } from '../../domain/medications/periods';
import {
  ChipGroup,
  DateRow,
  Header,
  LoadingState,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
  useTheme,
} from '../../ui';
import { LoadErrorState, PetAvatar, RecordDetailLoader, useCurrentDate, useCurrentPet } from '../common';
import { CasePicker } from './CasePicker';
import { ExportControls } from './ExportControls';
import { ReportContents } from './ReportContents';
import { getLastMonths, SCOPE_CHOICES, type ScopeSelection, toReportScope } from './scopeSelection';

/** Moving one end past the other moves both, so the range is never empty. */
function RangePicker({
  range,
  onChange,
}: {
  range: DateRange;
  onChange(range: DateRange): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <DateRow
        label={t('vetReport.scope.from')}
        value={range.from}
        onChange={(from) => onChange({ from, to: getLaterDate(from, range.to) })}
      />
      <DateRow
        label={t('vetReport.scope.to')}
        value={range.to}
        onChange={(to) => onChange({ from: getEarlierDate(range.from, to), to })}
      />
    </RowGroup>
  );
}

function VetReport({ openedCaseId }: { openedCaseId: string | null }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const pet = useCurrentPet();
  const today = useCurrentDate();
  const [selection, setSelection] = useState<ScopeSelection>({
    choice: openedCaseId === null ? 'all' : 'case',
    range: getLastMonths(1, today),
    caseId: openedCaseId,
  });
  const scope = toReportScope(selection, today);
  const query = useLiveQuery(reportRecordsQuery, { petId: pet.id, today, scope: scope ?? { kind: 'all' } });
  const records = scope === null ? undefined : query.data;
  const updateSelection = (changes: Partial<ScopeSelection>): void =>
    setSelection({ ...selection, ...changes });

  return (
    <Screen
      header={<Header title={t('vetReport.title')} subtitle={pet.name} />}
      // The key discards a file that was made for another scope.
      footer={<ExportControls key={JSON.stringify(scope)} records={records} />}
    >
      <Row gap={14}>
        {!isLargeText && <PetAvatar pet={pet} size={56} />}
        <Text color="textMuted">{t('vetReport.intro', { name: pet.name })}</Text>
      </Row>
      <Section title={t('vetReport.scope.title')}>
        <ChipGroup
          label={t('vetReport.scope.title')}
          options={SCOPE_CHOICES.map((value) => ({ value, label: t(`vetReport.scope.${value}`) }))}
          value={selection.choice}
          onChange={(choice) => updateSelection({ choice })}
        />
      </Section>
      {selection.choice === 'dates' && (
        <RangePicker range={selection.range} onChange={(range) => updateSelection({ range })} />
      )}
      {selection.choice === 'case' && (
        <CasePicker
          petId={pet.id}
          caseId={selection.caseId}
          onChange={(caseId) => updateSelection({ caseId })}
        />
      )}
      {records && <ReportContents records={records} />}
      {scope !== null &&
        !records &&
        (query.isError ? <LoadErrorState onRetry={query.retry} /> : <LoadingState heights={[296]} />)}
    </Screen>
  );
}

/** `caseId` opens the report of one case, and `petId` that of a pet other than the selected one. */
export function VetReportScreen(): ReactElement {
  const { caseId, petId } = useLocalSearchParams<{ caseId?: string; petId?: string }>();
  if (!caseId && !petId) return <VetReport openedCaseId={null} />;
  return (
    <RecordDetailLoader kind={caseId ? 'illnessCases' : 'pets'} id={caseId || petId}>
      {() => <VetReport openedCaseId={caseId || null} />}
    </RecordDetailLoader>
  );
}
