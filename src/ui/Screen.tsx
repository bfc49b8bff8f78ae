import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { SCREEN_MARGIN, TOUCH_TARGET } from './tokens';

/** Returns to the previous screen, or to Home when a link or a notification opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a `List` does. */
  scrolls?: boolean;
  /** True inside the tabs, whose bar already covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

/** The frame of every screen: background, safe areas, header, scrolling and footer. */
export function Screen({
  header,
  footer,
  scrolls = true,
  isTab = false,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Column
      fill
      style={{
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isTab ? 0 : insets.bottom,
      }}
    >
      {header}
      {scrolls ? <ScrollContent>{children}</ScrollContent> : <Column fill>{children}</Column>}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Column>
  );
}

export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenStyles.content}>
      {children}
    </ScrollView>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return <View style={[screenStyles.footer, { backgroundColor: colors.background }]}>{children}</View>;
}

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** A form or a full-screen view closes; any other screen goes back. */
  navigation?: 'back' | 'close';
  trailing?: ReactNode;
}

export function Header({ title, subtitle, navigation = 'back', trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const [trailingWidth, setTrailingWidth] = useState(TOUCH_TARGET);
  const { isLargeText } = useTheme();
  // Sides of equal width keep the title centred. With large text, the title needs that space.
  const leadingWidth = isLargeText ? TOUCH_TARGET : trailingWidth;
  return (
    <Row gap={8} style={screenStyles.header}>
      <View style={[screenStyles.headerSide, { width: leadingWidth, flexShrink: 1 }]}>
        <IconButton
          icon={navigation === 'back' ? ChevronLeft : X}
          label={t(`common.${navigation}`)}
          onPress={goBack}
        />
      </View>
      <Column align="center" style={screenStyles.headerTitle}>
        {title !== undefined && (
          <Text role="heading" variant="bodyLarge" strong align="center" numberOfLines={2} maxScale={1.3}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxScale={1.3}
            style={screenStyles.headerSubtitle}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      <Row justify="flex-end" style={screenStyles.headerSide}>
        <Row
          gap={8}
          justify="flex-end"
          style={{ minWidth: TOUCH_TARGET }}
          onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {trailing}
        </Row>
      </Row>
    </Row>
  );
}

export const screenStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 24 },
  header: { minHeight: 64, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  headerSide: { flexGrow: 1, flexBasis: 'auto', minWidth: TOUCH_TARGET },
  headerTitle: { flexShrink: 1 },
  headerSubtitle: { maxWidth: '100%' },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 },
});
