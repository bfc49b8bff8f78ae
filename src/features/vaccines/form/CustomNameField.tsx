import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CurrentDose } from '../../../domain/vaccines';
import { RowGroup, TextField, useField } from '../../../ui';
import { Suggestions } from './Suggestions';

interface CustomNameFieldProps {
  isVisible: boolean;
  currentDoses: CurrentDose[];
  onSuggestionSelected(): void;
}

/** It stays mounted while hidden, because the form scrolls to the invalid field that was registered first. */
export function CustomNameField({
  isVisible,
  currentDoses,
  onSuggestionSelected,
}: CustomNameFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const field = useField<string>('customName');
  if (!isVisible) return null;
  return (
    <RowGroup>
      <View>
        <TextField
          name="customName"
          label={t('vaccines.form.customName')}
          placeholder={t('vaccines.form.customNamePlaceholder')}
        />
        <Suggestions
          candidates={currentDoses
            .filter((dose) => dose.presetKey === null)
            .map((dose) => dose.customName ?? '')}
          text={field.value}
          onSelect={(name) => {
            field.onChange(name);
            onSuggestionSelected();
          }}
        />
      </View>
    </RowGroup>
  );
}
