import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '../../platform/createRequiredContext';
import { usePlatform } from '../../platform/PlatformContext';
import type { Action } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { SCREEN_MARGIN } from '../tokens';
import { Touchable } from '../Touchable';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 8_000;
/** Clears the tab bar and a form's Save button. */
const BOTTOM_OFFSET = 80;
const NOTICE_GAP = 8;
/** Assumed until a toast is measured. */
const SINGLE_LINE_HEIGHT = 52;

export interface Toast {
  message: string;
  type?: 'success' | 'error';
  action?: Action;
}

interface ToastControls {
  /** Replaces the visible toast and plays the matching haptic feedback. */
  showToast(toast: Toast): void;
  dismissToast(): void;
  /** While `isDeferred` is true, a toast stays hidden and its duration does not elapse. */
  setToastDeferred(isDeferred: boolean): void;
}

const [ToastContext, useToast] = createRequiredContext<ToastControls>('ToastContext');

/** The height that the visible toast occupies above its bottom offset, or 0 without a toast. */
const ToastHeightContext = createContext(0);

export { useToast };

/** Returns the distance from the bottom of the screen at which another notice clears the visible toast. */
export function useNoticeOffset(): number {
  return useSafeAreaInsets().bottom + BOTTOM_OFFSET + use(ToastHeightContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { haptics } = usePlatform();
  const [latestToast, setToast] = useState<Toast | null>(null);
  const [isDeferred, setToastDeferred] = useState(false);
  const toast = isDeferred ? null : latestToast;
  const [toastHeight, setToastHeight] = useState(SINGLE_LINE_HEIGHT);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast(nextToast) {
        haptics.playFeedback(nextToast.type ?? 'success');
        AccessibilityInfo.announceForAccessibility(nextToast.message);
        setToast(nextToast);
      },
      dismissToast: () => setToast(null),
      setToastDeferred,
    }),
    [haptics],
  );

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(
      controls.dismissToast,
      toast.action || toast.type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, controls]);

  return (
    <ToastContext value={controls}>
      <ToastHeightContext value={toast ? toastHeight + NOTICE_GAP : 0}>{children}</ToastHeightContext>
      {toast && <ToastView toast={toast} onDismiss={controls.dismissToast} onHeightChange={setToastHeight} />}
    </ToastContext>
  );
}

function ToastView({
  toast: { message, type, action },
  onDismiss,
  onHeightChange,
}: {
  toast: Toast;
  onDismiss(): void;
  onHeightChange(height: number): void;
}): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      role="status"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[
        styles.toast,
        {
          bottom: insets.bottom + BOTTOM_OFFSET,
          backgroundColor: colors.text,
          pointerEvents: action ? 'auto' : 'none',
        },
      ]}
    >
      <Icon icon={type === 'error' ? CircleAlert : CircleCheck} color="background" />
      <Text variant="label" strong color="background" maxScale={1.5} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="label" strong color="primaryTint" maxScale={1.5} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: 18,
  },
  message: { flex: 1, paddingVertical: 16 },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
