import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { countDaysBetween } from '../../domain/dates';
import { formatCoordinates, getCoordinates } from '../../domain/geography/coordinates';
import { getStartDate } from '../../domain/petAge';
import type { CheckIn } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import {
  Banner,
  Button,
  Column,
  Header,
  Icon,
  IconButton,
  Pill,
  RADII,
  Row,
  RowGroup,
  Screen,
  Text,
  Touchable,
} from '../../ui';
import {
  getPhotoViewerHref,
  joinDetails,
  PhotoStrip,
  RecordDetailLoader,
  StoredPhoto,
  useCurrentPet,
  useDeleteWithUndo,
  useWrite,
} from '../common';
import { PositionPreview } from './map/PositionPreview';
import { PLACE_TYPE_ICONS } from './placeTypes';
import { openCheckInEdit } from './routes';

function Photos({ photoUris }: { photoUris: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const [coverUri] = photoUris;
  if (coverUri === undefined) return null;
  return (
    <Column gap={8}>
      <Touchable
        aria-label={t('common.photos.open', { number: 1, total: photoUris.length })}
        onPress={() => router.push(getPhotoViewerHref(photoUris, 0))}
      >
        <StoredPhoto photoUri={coverUri} size="full" style={styles.cover} />
      </Touchable>
      <PhotoStrip photoUris={photoUris} startIndex={1} size={81} />
    </Column>
  );
}

function FavoriteButton({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const write = useWrite();
  const { favorite } = checkIn;
  return (
    <Touchable
      aria-label={t(favorite ? 'checkIns.detail.removeFavorite' : 'checkIns.detail.addFavorite')}
      onPress={() => {
        haptics.playFeedback('selection');
        void write((writer) => writer.save('checkIns', { ...checkIn, favorite: !favorite }));
      }}
      style={styles.favorite}
    >
      <Icon icon={Heart} size={26} color={favorite ? 'diary' : 'textMuted'} filled={favorite} />
    </Touchable>
  );
}

function Position({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation();
  const coordinates = getCoordinates(checkIn);
  if (coordinates === null) {
    return (
      <Banner
        tone="map"
        icon={MapPinOff}
        title={t('checkIns.noPosition')}
        message={t('checkIns.detail.noPositionMessage')}
        actions={[{ label: t('checkIns.detail.addPosition'), onPress: () => openCheckInEdit(checkIn.id) }]}
      />
    );
  }
  return (
    <RowGroup>
      <PositionPreview
        {...coordinates}
        placeType={checkIn.placeType}
        photoUri={null}
        height={checkIn.photoUris.length > 0 ? 160 : 280}
      />
      <Row wrap justify="space-between" style={styles.coordinates}>
        <Text variant="label" color="textMuted">
          {t('checkIns.position.coordinates')}
        </Text>
        <Text variant="label" strong selectable>
          {formatCoordinates(coordinates)}
        </Text>
      </Row>
    </RowGroup>
  );
}

function CheckInDetail({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pet = useCurrentPet();
  const deleteWithUndo = useDeleteWithUndo();
  const { id, placeType, date, description } = checkIn;
  const startDate = getStartDate(pet);
  const dayNumber = startDate !== null && date >= startDate ? countDaysBetween(startDate, date) + 1 : null;

  return (
    <Screen
      header={
        <Header
          title={t('checkIns.detail.title')}
          subtitle={pet.name}
          trailing={<IconButton icon={Pencil} label={t('common.edit')} onPress={() => openCheckInEdit(id)} />}
        />
      }
    >
      <Photos photoUris={checkIn.photoUris} />
      <Column gap={4}>
        <Row gap={8} justify="space-between">
          <Row fill>
            <Pill
              tone="map"
              icon={PLACE_TYPE_ICONS[placeType]}
              label={t(`checkIns.placeTypes.${placeType}`)}
            />
          </Row>
          <FavoriteButton checkIn={checkIn} />
        </Row>
        <Text role="heading" variant="title">
          {checkIn.placeName}
        </Text>
        <Text variant="label" color="textMuted">
          {joinDetails(
            checkIn.city.trim(),
            formatter.formatDate(date),
            dayNumber !== null && t('checkIns.detail.day', { number: dayNumber }),
          )}
        </Text>
      </Column>
      {description !== '' && (
        <Text variant="bodyLarge" selectable>
          {description}
        </Text>
      )}
      <Position checkIn={checkIn} />
      <Button
        variant="plainDanger"
        icon={Trash}
        label={t('common.delete')}
        onPress={() => deleteWithUndo('checkIns', id)}
      />
    </Screen>
  );
}

export function CheckInDetailScreen(): ReactElement {
  return (
    <RecordDetailLoader kind="checkIns">
      {(checkIn) => <CheckInDetail checkIn={checkIn} />}
    </RecordDetailLoader>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 4 / 3, borderRadius: RADII.card },
  favorite: { alignItems: 'center', justifyContent: 'center', marginVertical: -4 },
  coordinates: { columnGap: 12, paddingHorizontal: 16, paddingVertical: 14 },
});
