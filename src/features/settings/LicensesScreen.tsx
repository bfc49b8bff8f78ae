import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, List, ListRow, RowGroupItem, Screen, Sheet, Text } from '../../ui';
import licenses from './licenses.generated.json';

type License = (typeof licenses)[number];

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  return (
    <Screen scrolls={false} header={<Header title={t('settings.about.licensesTitle')} />}>
      <List
        data={licenses}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === licenses.length - 1}>
            <ListRow
              title={item.packageNames.join(', ')}
              subtitle={item.license}
              showsChevron
              onPress={() => setOpenLicense(item)}
            />
          </RowGroupItem>
        )}
      />
      {openLicense && (
        <Sheet title={openLicense.license} onClose={() => setOpenLicense(null)}>
          <Text strong>{openLicense.packageNames.join(', ')}</Text>
          <Text variant="caption" color="textMuted">
            {openLicense.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
