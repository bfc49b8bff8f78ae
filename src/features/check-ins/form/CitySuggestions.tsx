import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { useCityIndex } from '../../../data/geography';
import { useLiveQuery } from '../../../data/hooks';
import { visitedCitiesQuery } from '../../../data/repositories/checkIns';
import { formatCoordinates } from '../../../domain/geography/coordinates';
import { Chip, Column, Hint, SCREEN_MARGIN } from '../../../ui';
import { joinDetails, useCurrentPet } from '../../common';
import { useLanguage } from '../useLanguage';
import type { CheckInFormValues } from './checkInFormSchema';
import { useFormCoordinates, useFormText, useSetFormText } from './formValues';
import { type CitySuggestion, locateCity, suggestCities } from './suggestCities';

/** One row of chips below the city field, which stays visible above the keyboard. */
export function CitySuggestions(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getValues } = useFormContext<CheckInFormValues>();
  const setFormText = useSetFormText();
  const text = useFormText('city');
  const position = useFormCoordinates();
  const cityIndex = useCityIndex();
  const visitedCities = useLiveQuery(visitedCitiesQuery, useCurrentPet().id).data ?? [];
  const [acceptedName, setAcceptedName] = useState(text);
  const [suppliedCoordinates, setSuppliedCoordinates] = useState('');

  function pickCity(city: CitySuggestion): void {
    Keyboard.dismiss();
    setFormText('city', city.name);
    setAcceptedName(city.name);
    // Coordinates that the previous pick supplied follow the new one. The owner's own are kept.
    if (!['', suppliedCoordinates].includes(getValues('coordinates').trim())) return;
    const center = locateCity(cityIndex, city);
    const coordinatesText = center ? formatCoordinates(center) : '';
    setFormText('coordinates', coordinatesText);
    setSuppliedCoordinates(coordinatesText);
  }

  const isAccepted = text !== '' && text === acceptedName;
  const suggestions = isAccepted ? [] : suggestCities(cityIndex, { text, position, visitedCities, language });
  if (suggestions.length === 0) return null;
  return (
    <Column gap={8} role="group" aria-label={t('checkIns.form.citySuggestions')}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {suggestions.map((city) => {
          const label = joinDetails(city.name, 'region' in city && city.region);
          return (
            <Chip
              key={label}
              label={label}
              icon={'region' in city ? MapPin : History}
              onPress={() => pickCity(city)}
            />
          );
        })}
      </ScrollView>
      {suggestions.some((city) => 'region' in city) && <Hint>{t('checkIns.form.cityCredit')}</Hint>}
    </Column>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_MARGIN },
  chips: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
