import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Icon, RADII, Row, SCREEN_MARGIN, Text, Touchable, useTheme } from '../../ui';
import { Artboard, ArtboardFrame, joinDetails, usePreviewWidth } from '../common';
import { type MemoirPage, SECTIONS } from './pages';

/** The swipeable pages, and a button for each section. */
export function MemoirPager({ pages }: { pages: MemoirPage[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const screenWidth = useWindowDimensions().width;
  const pageWidth = usePreviewWidth();
  const list = useRef<FlatList<MemoirPage>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const pageIndex = Math.min(scrolledIndex, pages.length - 1);
  const currentSection = pages[pageIndex]?.section;

  function showPage(index: number): void {
    setScrolledIndex(index);
    list.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <Column gap={6}>
      <FlatList
        ref={list}
        data={pages}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: screenWidth, offset: index * screenWidth })}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / screenWidth)))
        }
        style={styles.pager}
        renderItem={({ item }) => (
          <View style={[styles.page, { width: screenWidth }]}>
            <ArtboardFrame>
              <Artboard width={pageWidth}>{item.element}</Artboard>
            </ArtboardFrame>
          </View>
        )}
      />
      <Row role="tablist" justify="center" style={styles.sections}>
        {SECTIONS.map((section) => {
          const isSelected = section === currentSection;
          return (
            <Touchable
              key={section.name}
              role="tab"
              aria-selected={isSelected}
              aria-label={t(`memoir.sections.${section.name}`)}
              onPress={() => showPage(pages.findIndex((page) => page.section === section))}
              style={styles.section}
            >
              <Column
                fill
                align="center"
                justify="center"
                style={{
                  borderRadius: RADII.tile,
                  backgroundColor: isSelected ? colors.primary : colors.surface,
                }}
              >
                <Icon icon={section.icon} color={isSelected ? 'onPrimary' : 'textMuted'} size={18} />
              </Column>
            </Touchable>
          );
        })}
      </Row>
      <Text variant="caption" color="textMuted" align="center">
        {joinDetails(
          currentSection && t(`memoir.sections.${currentSection.name}`),
          t('common.photos.position', { number: pageIndex + 1, total: pages.length }),
        )}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -SCREEN_MARGIN },
  page: { paddingTop: 4, paddingBottom: 14 },
  sections: { marginHorizontal: 6 - SCREEN_MARGIN, marginTop: -6 },
  section: { flex: 1, maxWidth: 51, height: 48, paddingHorizontal: 3 },
});
