import Activity from 'lucide-react-native/icons/activity';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportRecords } from '../../data/repositories/vetReport';
import { useFormatter } from '../../i18n/FormatterContext';
import { Hint, Icon, Row, RowGroup, Section, Text, useTheme } from '../../ui';
import { listEventPhotos, MAX_REPORT_PHOTO_COUNT } from './reportPhotos';

/** How many records of each kind the report will hold. */
export function ReportContents({ records }: { records: ReportRecords }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const formatter = useFormatter();
  const photoCount = listEventPhotos(records.events).length;
  const rows = [
    { icon: Activity, label: t('illness.vetView.conditions'), count: records.ongoingCases.length },
    { icon: Pill, label: t('vetReport.document.medications'), count: records.medications.length },
    { icon: Syringe, label: t('vetReport.contents.vaccines'), count: records.vaccines.length },
    { icon: Weight, label: t('vetReport.contents.weights'), count: records.weights.length },
    { icon: Stethoscope, label: t('vetReport.contents.timeline'), count: records.events.length },
    {
      icon: Images,
      label: t('vetReport.document.photos'),
      count: Math.min(photoCount, MAX_REPORT_PHOTO_COUNT),
    },
  ];

  return (
    <Section title={t('vetReport.contents.title')}>
      <RowGroup>
        {rows.map(({ icon, label, count }) => (
          <Row key={label} accessible gap={12} style={{ paddingHorizontal: 16, paddingVertical: 11 }}>
            {!isLargeText && <Icon icon={icon} color="health" size={18} />}
            <Text style={{ flex: 1 }}>{label}</Text>
            <Text strong color={count === 0 ? 'textMuted' : 'text'}>
              {formatter.formatNumber(count)}
            </Text>
          </Row>
        ))}
      </RowGroup>
      {photoCount > MAX_REPORT_PHOTO_COUNT && (
        <Hint icon={Images}>
          {t('vetReport.contents.photoLimit', { limit: MAX_REPORT_PHOTO_COUNT, total: photoCount })}
        </Hint>
      )}
      <Hint icon={Info}>{t('vetReport.contents.alwaysIncluded')}</Hint>
    </Section>
  );
}
