import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAge } from '../../domain/petAge';
import type { DiaryEntry, MilestoneKey } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { Column, Header, IconButton, RADII, Row, SceneIllustration, Screen, Text, Touchable } from '../../ui';
import { getPhotoViewerHref, PetAvatar, RecordDetailLoader, StoredPhoto, useCurrentPet } from '../common';
import { EntryDateline } from './EntryDateline';

const MILESTONE_SCENES: Partial<Record<MilestoneKey, 'beach' | 'snow' | 'mountain'>> = {
  first_sea: 'beach',
  first_snow: 'snow',
  first_trip: 'mountain',
};

function CoverIllustration({ milestoneKey }: Pick<DiaryEntry, 'milestoneKey'>): ReactElement {
  const { species } = useCurrentPet();
  return (
    <View style={styles.photo}>
      <SceneIllustration
        scene={(milestoneKey && MILESTONE_SCENES[milestoneKey]) ?? 'park'}
        species={species}
      />
    </View>
  );
}

/** The first photo is the cover, at full size; the others are tiles that fill their row. */
function EntryPhoto({ photoUris, index }: { photoUris: string[]; index: number }): ReactElement | null {
  const { t } = useTranslation();
  const photoUri = photoUris[index];
  if (photoUri === undefined) return null;
  const isCover = index === 0;
  return (
    <Touchable
      aria-label={t('common.photos.open', { number: index + 1, total: photoUris.length })}
      onPress={() => router.push(getPhotoViewerHref(photoUris, index))}
      style={!isCover && styles.tile}
    >
      <StoredPhoto photoUri={photoUri} size={isCover ? 'full' : 'thumbnail'} style={styles.photo} />
    </Touchable>
  );
}

function Signature({ entry }: { entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pet = useCurrentPet();
  const age = pet.birthDate !== null && entry.date >= pet.birthDate ? getAge(pet, entry.date) : null;
  return (
    <Row gap={12} style={styles.passage}>
      <PetAvatar pet={pet} size={44} />
      <Column fill>
        <Text variant="heading" color="diary">
          {pet.name}
        </Text>
        {age && (
          <Text variant="caption" color="textMuted">
            {t('diary.ageAtTheTime', { age: formatter.formatAge(age) })}
          </Text>
        )}
      </Column>
    </Row>
  );
}

function EntryPage({ entry }: { entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const { id, photoUris } = entry;
  return (
    <Screen
      header={
        <Header
          title={t('common.tabs.diary')}
          subtitle={pet.name}
          trailing={
            <IconButton
              icon={Pencil}
              label={t('common.edit')}
              onPress={() => router.push({ pathname: '/diary-entries/edit', params: { id } })}
            />
          }
        />
      }
    >
      {photoUris.length > 0 ? (
        <EntryPhoto photoUris={photoUris} index={0} />
      ) : (
        <CoverIllustration milestoneKey={entry.milestoneKey} />
      )}
      <Column gap={10} style={styles.passage}>
        <EntryDateline entry={entry} dateStyle="long" />
        <Text role="heading" variant="title" maxScale={1.3}>
          {entry.title}
        </Text>
        {entry.text !== '' && (
          <Text variant="bodyLarge" selectable>
            {entry.text}
          </Text>
        )}
      </Column>
      <Signature entry={entry} />
      <Row wrap gap={8}>
        {photoUris.slice(1).map((_, index) => (
          <EntryPhoto key={index} photoUris={photoUris} index={index + 1} />
        ))}
      </Row>
    </Screen>
  );
}

export function DiaryEntryScreen(): ReactElement {
  return (
    <RecordDetailLoader kind="diaryEntries">{(entry) => <EntryPage entry={entry} />}</RecordDetailLoader>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, overflow: 'hidden', borderRadius: RADII.card },
  tile: { flexGrow: 1, flexBasis: '40%' },
  passage: { paddingHorizontal: 4 },
});
