import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Images from 'lucide-react-native/icons/images';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DataCounts } from '../../data/backup/summary';
import { useFormatter } from '../../i18n/FormatterContext';
import { IconTile, ListRow, Row, RowGroup, Text, useTheme } from '../../ui';

const COUNT_ROWS = [
  { key: 'petCount', icon: PawPrint, tone: 'health' },
  { key: 'recordCount', icon: ClipboardList, tone: 'expenses' },
  { key: 'photoCount', icon: Images, tone: 'diary' },
] as const;

export function CountsList({ counts }: { counts: DataCounts }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <RowGroup>
      {COUNT_ROWS.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          title={t(`backup.import.counts.${key}`)}
          tile={{ icon, tone }}
          trailing={<Text variant="heading">{formatter.formatNumber(counts[key])}</Text>}
        />
      ))}
    </RowGroup>
  );
}

/** This phone's counts beside the file's. With large text, each row is a sentence instead. */
export function CountsComparison({
  current,
  incoming,
}: {
  current: DataCounts;
  incoming: DataCounts;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  return (
    <RowGroup>
      {!isLargeText && (
        <Row aria-hidden justify="flex-end" gap={8} style={styles.row}>
          <Text variant="label" strong color="textMuted" style={styles.count}>
            {t('backup.import.thisPhone')}
          </Text>
          <Text variant="label" strong color="primary" style={styles.count}>
            {t('backup.import.thisBackup')}
          </Text>
        </Row>
      )}
      {COUNT_ROWS.map(({ key, icon, tone }) => {
        const label = t(`backup.import.counts.${key}`);
        const counts = {
          current: formatter.formatNumber(current[key]),
          incoming: formatter.formatNumber(incoming[key]),
        };
        const sentence = t('backup.import.countsRow', { label, ...counts });
        if (isLargeText) {
          return (
            <Text key={key} style={styles.row}>
              {sentence}
            </Text>
          );
        }
        return (
          <Row key={key} accessible role="group" aria-label={sentence} gap={8} style={styles.row}>
            <IconTile icon={icon} tone={tone} size={36} />
            <Text strong style={styles.label}>
              {label}
            </Text>
            <Text variant="heading" color="textMuted" style={styles.count}>
              {counts.current}
            </Text>
            <Text variant="heading" color="primary" style={styles.count}>
              {counts.incoming}
            </Text>
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 12 },
  label: { flex: 1, paddingLeft: 4 },
  count: { minWidth: '24%', flexShrink: 0, textAlign: 'right' },
});
