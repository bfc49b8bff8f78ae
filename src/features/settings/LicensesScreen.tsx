import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, List, ListRow, RowGroupItem, Screen, Sheet, Text, useTheme } from '../../ui';
import licenses from './licenses.generated.json';

const ZERO_WIDTH_SPACE = '\u200b';

/** One row for each package. A line may break after the scope of a name, where it would otherwise split a word. */
const PACKAGES = licenses
  .flatMap(({ packageNames, license, text }) =>
    packageNames.map((name) => ({ name: name.replace('/', `/${ZERO_WIDTH_SPACE}`), license, text })),
  )
  .sort((first, second) => (first.name < second.name ? -1 : 1));

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [openPackage, setOpenPackage] = useState<(typeof PACKAGES)[number] | null>(null);
  return (
    <Screen scrolls={false} header={<Header title={t('settings.about.licensesTitle')} />}>
      <List
        data={PACKAGES}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === PACKAGES.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.license}
              showsChevron={!isLargeText}
              onPress={() => setOpenPackage(item)}
            />
          </RowGroupItem>
        )}
      />
      {openPackage && (
        <Sheet title={openPackage.license} onClose={() => setOpenPackage(null)}>
          <Text strong>{openPackage.name}</Text>
          <Text variant="caption" color="textMuted">
            {openPackage.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
