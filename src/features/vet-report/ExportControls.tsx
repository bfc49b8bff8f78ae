import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportRecords } from '../../data/repositories/vetReport';
import { Banner, Button, Column, ProgressBar, Text } from '../../ui';
import { useReportExport } from './useReportExport';

/** The footer that creates and shares the report. `records` is undefined while there is nothing to export. */
export function ExportControls({ records }: { records: ReportRecords | undefined }): ReactElement {
  const { t } = useTranslation();
  const { state, exportReport, shareReport, cancelExport } = useReportExport();

  if (state.status === 'creating') {
    return (
      <>
        <Column gap={8} style={{ paddingVertical: 4 }}>
          <Text variant="label" strong maxScale={1.5}>
            {t('vetReport.creating')}
          </Text>
          <ProgressBar label={t('vetReport.creating')} fraction={state.fraction} />
        </Column>
        <Button variant="secondary" label={t('common.cancel')} onPress={cancelExport} />
      </>
    );
  }
  if ('path' in state) {
    return (
      <>
        {state.status === 'shareCancelled' && (
          <Banner tone="primary" icon={FileCheck} message={t('vetReport.notShared')} />
        )}
        {state.status === 'shareFailed' && (
          <Banner tone="danger" icon={CircleAlert} message={t('vetReport.shareFailed')} />
        )}
        <Button
          icon={Share}
          label={t('vetReport.share')}
          busy={state.status === 'sharing'}
          onPress={() => shareReport(state.path)}
        />
      </>
    );
  }
  return (
    <>
      {state.status === 'failed' && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={t(state.isDiskFull ? 'common.errors.diskFull' : 'vetReport.failed')}
        />
      )}
      <Button
        icon={FileText}
        label={t(state.status === 'failed' ? 'common.tryAgain' : 'vetReport.create')}
        disabled={records === undefined}
        onPress={() => records && exportReport(records)}
      />
    </>
  );
}
