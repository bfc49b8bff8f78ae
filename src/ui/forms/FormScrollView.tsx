import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { createRequiredContext } from '../../platform/createRequiredContext';
import { screenStyles } from '../Screen';

/** Keeps the focused field and its message above the Save button, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = 120;
const SCROLL_MARGIN = 48;

const [ScrollToFieldContext, useScrollToField] =
  createRequiredContext<(field: ViewInstance) => void>('ScrollToFieldContext');

export { useScrollToField };

export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<ViewInstance>(null);
  const scrollToField = useCallback((field: ViewInstance) => {
    if (content.current === null) return;
    field.measureLayout(content.current, (_left, top) =>
      scrollView.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollView}
      bottomOffset={KEYBOARD_CLEARANCE}
      extraKeyboardSpace={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <View ref={content} collapsable={false} style={screenStyles.content}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
