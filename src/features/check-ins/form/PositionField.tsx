import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCityIndex } from '../../../data/geography';
import { useLiveQuery } from '../../../data/hooks';
import { visitedCitiesQuery } from '../../../data/repositories/checkIns';
import type { MapCamera } from '../../../domain/geography/camera';
import { type Coordinates, formatCoordinates } from '../../../domain/geography/coordinates';
import { usePlatform } from '../../../platform/PlatformContext';
import { Banner, Button, Hint, Pair, RowGroup, Section, TextField } from '../../../ui';
import { useCurrentPet } from '../../common';
import { getTimeZoneCamera } from '../map/getTimeZoneCamera';
import { PositionMap } from '../map/PositionMap';
import type { CheckInFormValues } from './checkInFormSchema';
import { useFormCoordinates, useSetFormText } from './formValues';
import { PositionPicker } from './PositionPicker';
import { locateCity, suggestCities } from './suggestCities';

const POSITION_ZOOM = 12;
const CITY_ZOOM = 8;

/** Sets the form's coordinates from the map, the current location or typed text. */
export function PositionField(): ReactElement {
  const { t } = useTranslation();
  const { clock, device, location: locationService } = usePlatform();
  const { getValues } = useFormContext<CheckInFormValues>();
  const setFormText = useSetFormText();
  const position = useFormCoordinates();
  const placeType = useWatch<CheckInFormValues, 'placeType'>({ name: 'placeType' });
  const cityIndex = useCityIndex();
  const visitedCities = useLiveQuery(visitedCitiesQuery, useCurrentPet().id).data ?? [];
  const [pickerCamera, setPickerCamera] = useState<MapCamera | null>(null);
  const [locationStatus, setLocationStatus] = useState<'idle' | 'locating' | 'denied' | 'unavailable'>(
    'idle',
  );

  function setPosition(coordinates: Coordinates): void {
    setFormText('coordinates', formatCoordinates(coordinates));
    setLocationStatus('idle');
    setPickerCamera(null);
  }

  /** Starts at the form's position, else at the typed or latest city, else in the device's time zone. */
  function openPicker(): void {
    if (position) return setPickerCamera({ center: position, zoom: POSITION_ZOOM });
    const [city] = suggestCities(cityIndex, {
      text: getValues('city'),
      position,
      visitedCities,
      language: 'en',
    });
    const center = city && locateCity(cityIndex, city);
    setPickerCamera(center ? { center, zoom: CITY_ZOOM } : getTimeZoneCamera(clock.getNow()));
  }

  async function locateDevice(): Promise<void> {
    const textAtRequest = getValues('coordinates');
    setLocationStatus('locating');
    const result = await locationService.getCurrentLocation();
    // A fix can take many seconds, and must not replace a position that the owner set meanwhile.
    if (getValues('coordinates') !== textAtRequest) setLocationStatus('idle');
    else if (result.status === 'located') setPosition(result.coordinates);
    else setLocationStatus(result.status);
  }

  return (
    <Section title={t('checkIns.position.title')}>
      <Pair
        gap={8}
        first={
          <Button
            compact
            variant="secondary"
            icon={MapIcon}
            label={t('checkIns.position.chooseOnMap')}
            onPress={openPicker}
          />
        }
        second={
          <Button
            compact
            variant="secondary"
            icon={LocateFixed}
            label={t('checkIns.position.useCurrent')}
            busy={locationStatus === 'locating'}
            onPress={locateDevice}
          />
        }
      />
      {(locationStatus === 'denied' || locationStatus === 'unavailable') && (
        <Banner
          tone="warning"
          icon={LocateOff}
          message={t(`checkIns.position.${locationStatus}`)}
          actions={
            locationStatus === 'denied'
              ? [{ label: t('common.openSettings'), onPress: device.openSystemSettings }]
              : []
          }
        />
      )}
      <RowGroup>
        <TextField
          name="coordinates"
          label={t('checkIns.position.coordinates')}
          placeholder={t('checkIns.position.coordinatesPlaceholder')}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {position && <PositionMap coordinates={position} placeType={placeType} height={140} />}
      </RowGroup>
      {!position && <Hint>{t('checkIns.position.optionalHint')}</Hint>}
      {pickerCamera && (
        <PositionPicker
          initialCamera={pickerCamera}
          placeType={placeType}
          onPick={setPosition}
          onClose={() => setPickerCamera(null)}
        />
      )}
    </Section>
  );
}
