import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_NAME_LENGTH } from '../../domain/schemas';
import { Icon, IconButton, Input, Row, SCREEN_MARGIN, useTheme } from '../../ui';

const DEBOUNCE_DELAY_MS = 250;

interface SearchFieldProps {
  autoFocus: boolean;
  /** Called once typing pauses. It must be stable across renders. */
  onSearch(text: string): void;
}

/** Holds the typed text itself, so that a key press renders only this field. */
export function SearchField({ autoFocus, onSearch }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text), text === '' ? 0 : DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <Row gap={8} style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon icon={Search} color="textMuted" size={18} />
      <Input
        label={t('timeline.search.label')}
        placeholder={t('timeline.search.label')}
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_NAME_LENGTH}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton variant="plain" icon={X} label={t('timeline.search.clear')} onPress={() => setText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: SCREEN_MARGIN,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: 24,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0 },
});
