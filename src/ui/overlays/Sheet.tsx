import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../Button';
import { Row } from '../layout';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { SCREEN_MARGIN } from '../tokens';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose(): void;
  /** False when `children` is a `List`, which scrolls by itself and has its own margins. */
  scrolls?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. It is for choices and details; text input belongs on a screen. */
export function Sheet({ title, onClose, scrolls = true, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(150)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(220)}
        style={[styles.panel, { backgroundColor: colors.background, boxShadow: `0 -1px 0 ${colors.border}` }]}
      >
        <Row gap={12} align="flex-start" justify="space-between" style={styles.header}>
          <Text role="heading" variant="heading" maxScale={1.4} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={{ paddingBottom: insets.bottom }}>{children}</View>
        )}
      </Animated.View>
    </Overlay>
  );
}

/** The position and shape of a panel at the bottom of the screen. */
export const BOTTOM_PANEL_STYLE = {
  position: 'absolute',
  left: 0,
  right: 0,
  bottom: 0,
  borderTopLeftRadius: 28,
  borderTopRightRadius: 28,
} as const;

const styles = StyleSheet.create({
  panel: { ...BOTTOM_PANEL_STYLE, maxHeight: '88%' },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16, paddingBottom: 8 },
  title: { alignSelf: 'center' },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
