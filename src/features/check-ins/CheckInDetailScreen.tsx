import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getDayNumber } from '../../domain/diary';
import type { CheckIn } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import {
  Button,
  Column,
  Header,
  Icon,
  IconButton,
  Pill,
  RADII,
  Row,
  Screen,
  SCREEN_MARGIN,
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
  useDetailsLayout,
  useWrite,
} from '../common';
import { PLACE_TYPE_ICONS } from './placeTypes';
import { PositionCard } from './PositionCard';
import { openCheckInEdit } from './routes';

const MAX_COLUMN_COUNT = 4;
const PHOTO_GAP = 8;

/** Returns the size at which `thumbnailCount` thumbnails fill their first row. */
function getThumbnailSize(rowWidth: number, thumbnailCount: number): number {
  return Math.floor((rowWidth + PHOTO_GAP) / Math.min(thumbnailCount, MAX_COLUMN_COUNT)) - PHOTO_GAP;
}

/** A cover above thumbnails. Two photos are shown side by side, since a single thumbnail cannot fill a row. */
function Photos({ photoUris }: { photoUris: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const [coverUri] = photoUris;
  if (coverUri === undefined) return null;
  if (photoUris.length === 2)
    return <PhotoStrip photoUris={photoUris} size={getThumbnailSize(rowWidth, 2)} />;
  return (
    <Column gap={PHOTO_GAP}>
      <Touchable
        aria-label={t('common.photos.open', { number: 1, total: photoUris.length })}
        onPress={() => router.push(getPhotoViewerHref(photoUris, 0))}
      >
        <StoredPhoto photoUri={coverUri} size="full" style={styles.cover} />
      </Touchable>
      {photoUris.length > 1 && (
        <PhotoStrip
          photoUris={photoUris}
          startIndex={1}
          size={getThumbnailSize(rowWidth, photoUris.length - 1)}
        />
      )}
    </Column>
  );
}

function FavoriteButton({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const write = useWrite();
  const { id, favorite } = checkIn;
  return (
    <Touchable
      aria-label={t(favorite ? 'checkIns.detail.removeFavorite' : 'checkIns.detail.addFavorite')}
      onPress={() => {
        haptics.playFeedback('selection');
        void write((writer) => writer.update('checkIns', id, { favorite: !favorite }));
      }}
      style={styles.favorite}
    >
      <Icon icon={Heart} size={26} color={favorite ? 'diary' : 'textMuted'} filled={favorite} />
    </Touchable>
  );
}

function CheckInDetail({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const layOutDetails = useDetailsLayout();
  const pet = useCurrentPet();
  const deleteWithUndo = useDeleteWithUndo();
  const { id, placeType, date, description } = checkIn;
  const dayNumber = getDayNumber(pet, date);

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
        <Text role="heading" variant="title" maxScale={1.3}>
          {checkIn.placeName}
        </Text>
        <Text variant="label" color="textMuted">
          {layOutDetails(
            joinDetails(
              checkIn.city.trim(),
              formatter.formatDate(date),
              dayNumber !== null && t('diary.dayNumber', { dayNumber }),
            ),
          )}
        </Text>
      </Column>
      {description !== '' && (
        <Text variant="bodyLarge" selectable>
          {description}
        </Text>
      )}
      <PositionCard checkIn={checkIn} />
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
});
