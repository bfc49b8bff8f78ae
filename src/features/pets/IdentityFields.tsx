import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, RowGroup, Section, TextField } from '../../ui';

export function IdentityFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        name="neutered"
        variant="segments"
        label={t('pets.identity.neutered')}
        options={[
          { value: true, label: t('pets.identity.yes') },
          { value: false, label: t('pets.identity.no') },
          { value: null, label: t('pets.identity.unknown') },
        ]}
      />
      <Section title={t('pets.identity.title')}>
        <RowGroup>
          <TextField
            name="microchipNumber"
            label={t('pets.identity.microchipNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="next"
          />
          <TextField
            name="vetName"
            label={t('pets.identity.vetName')}
            autoCapitalize="words"
            returnKeyType="next"
          />
          <TextField
            name="vetPhone"
            label={t('pets.identity.vetPhone')}
            inputMode="tel"
            returnKeyType="next"
          />
          <TextField name="allergies" label={t('pets.identity.allergies')} multiline />
        </RowGroup>
      </Section>
    </>
  );
}
