import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../../domain/dates';
import { formatCoordinates } from '../../../domain/geography/coordinates';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { PickedPhoto } from '../../../platform/photos';
import { type Action, Banner } from '../../../ui';
import { PhotoField, useCurrentDate } from '../../common';
import { useFormText, useSetFormText } from './formValues';

/** A photo's date and position, as form values. */
interface PhotoMetadata {
  date: CalendarDate | null;
  coordinates: string | null;
}

function MetadataOffer({
  metadata,
  onClose,
}: {
  metadata: PhotoMetadata;
  onClose(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const setFormText = useSetFormText();
  const date = useFormText('date') === metadata.date ? null : metadata.date;
  const coordinates = useFormText('coordinates') === metadata.coordinates ? null : metadata.coordinates;

  function createAction(label: string, values: Partial<PhotoMetadata>): Action {
    return {
      label,
      onPress() {
        if (values.date) setFormText('date', values.date);
        if (values.coordinates) setFormText('coordinates', values.coordinates);
        onClose();
      },
    };
  }

  function renderBanner(message: string, ...actions: Action[]): ReactElement {
    const dismissAction = { label: t('checkIns.photoOffer.dismiss'), onPress: onClose };
    return <Banner tone="map" icon={Sparkles} message={message} actions={[...actions, dismissAction]} />;
  }

  if (date === null) {
    const positionAction = createAction(t('checkIns.photoOffer.usePosition'), { coordinates });
    return coordinates === null ? null : renderBanner(t('checkIns.photoOffer.position'), positionAction);
  }
  const dateText = { date: formatter.formatDate(date) };
  const dateAction = createAction(t('checkIns.photoOffer.useDate'), { date });
  if (coordinates === null) return renderBanner(t('checkIns.photoOffer.date', dateText), dateAction);
  return renderBanner(
    t('checkIns.photoOffer.both', dateText),
    createAction(t('checkIns.photoOffer.useBoth'), { date, coordinates }),
    dateAction,
  );
}

/** The photos, with an offer to take the date and position from the first added photo that carries either. */
export function CheckInPhotoField(): ReactElement {
  const today = useCurrentDate();
  const [metadata, setMetadata] = useState<PhotoMetadata | null>(null);

  function collectMetadata({ takenOn, coordinates }: PickedPhoto): void {
    const photoMetadata = {
      // A camera with a wrong clock can date a photo in the future, which the form would refuse.
      date: takenOn !== null && takenOn <= today ? takenOn : null,
      coordinates: coordinates && formatCoordinates(coordinates),
    };
    if (photoMetadata.date || photoMetadata.coordinates) setMetadata((previous) => previous ?? photoMetadata);
  }

  return (
    <>
      <PhotoField onPhotoAdded={collectMetadata} />
      {metadata && <MetadataOffer metadata={metadata} onClose={() => setMetadata(null)} />}
    </>
  );
}
