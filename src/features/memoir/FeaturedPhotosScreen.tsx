import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWaitForQueries } from '../../data/hooks';
import { saveMemoir, type YearPhoto } from '../../data/repositories/memoirs';
import { MAX_PHOTO_COUNT } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import {
  Button,
  Column,
  goBack,
  Header,
  Hint,
  List,
  RADII,
  Screen,
  Section,
  SectionTitle,
  Text,
  Touchable,
  useTheme,
  useToast,
} from '../../ui';
import { EmptyState, StoredPhoto, useFormExit, useWrite } from '../common';
import { ChosenPhotos } from './ChosenPhotos';
import type { MemoirContent } from './memoirContent';
import { MemoirLoader } from './MemoirLoader';
import { openNewDiaryEntry } from './openNewDiaryEntry';

/** `position` is 1 for the first featured photo, and 0 for a photo that is not featured. */
function PhotoOption({
  photo,
  position,
  onPress,
}: {
  photo: YearPhoto;
  position: number;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const date = useFormatter().formatDate(photo.date, 'longWithoutYear');
  const isChosen = position > 0;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={t(isChosen ? 'memoir.photos.chosenOption' : 'memoir.photos.option', {
        date,
        number: position,
      })}
      onPress={onPress}
      style={styles.option}
    >
      <StoredPhoto photoUri={photo.photoUri} style={styles.photo} />
      <View
        style={[
          styles.marker,
          { borderColor: colors.onBrand, backgroundColor: isChosen ? colors.brand : colors.scrim },
        ]}
      >
        {isChosen && (
          <Text variant="caption" strong color="onBrand" maxScale={1}>
            {position}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

function FeaturedPhotosForm({
  content: { pet, year, photos, featuredPhotoUris },
}: {
  content: MemoirContent;
}): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const waitForQueries = useWaitForQueries();
  const { showToast } = useToast();
  const [editedUris, setEditedUris] = useState<string[] | null>(null);
  const { isExiting, exitForm } = useFormExit(editedUris !== null);
  const [isSaving, setIsSaving] = useState(false);
  const chosenUris = editedUris ?? featuredPhotoUris;

  function togglePhoto(photoUri: string): void {
    if (chosenUris.includes(photoUri)) setEditedUris(chosenUris.filter((otherUri) => otherUri !== photoUri));
    else if (chosenUris.length < MAX_PHOTO_COUNT) setEditedUris([...chosenUris, photoUri]);
    else showToast({ type: 'error', message: t('validation.tooManyPhotos', { limit: MAX_PHOTO_COUNT }) });
  }

  async function savePhotos(): Promise<void> {
    setIsSaving(true);
    const outcome = await write((writer) =>
      saveMemoir(writer, { petId: pet.id, year }, editedUris ? { featuredPhotoUris: editedUris } : {}),
    );
    // The memoir would otherwise show, and could export, the previous photos.
    await waitForQueries();
    setIsSaving(false);
    if (outcome === null) return;
    showToast({ message: t('common.saved') });
    exitForm(goBack);
  }

  const header = (
    <Header
      navigation="close"
      title={t('memoir.photos.title')}
      subtitle={t('common.form.forPet', { name: pet.name })}
    />
  );
  if (photos.length === 0 && featuredPhotoUris.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          tone="diary"
          icon={Images}
          title={t('memoir.photos.emptyTitle', { year })}
          message={t('memoir.photos.emptyMessage')}
          action={{ label: t('memoir.empty.action'), onPress: () => openNewDiaryEntry(year) }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scrolls={false}
      header={header}
      footer={<Button label={t('common.save')} busy={isSaving || isExiting} onPress={savePhotos} />}
    >
      <List
        data={photos}
        numColumns={3}
        keyExtractor={(photo) => photo.photoUri}
        ListHeaderComponent={
          <Column gap={16} style={{ paddingBottom: 6 }}>
            <Section title={t('memoir.photos.chosen', { number: chosenUris.length, total: MAX_PHOTO_COUNT })}>
              <ChosenPhotos photoUris={chosenUris} onChange={setEditedUris} />
              <Hint>{t('memoir.photos.hint')}</Hint>
            </Section>
            <SectionTitle>{t('memoir.photos.all', { year })}</SectionTitle>
          </Column>
        }
        renderItem={({ item }) => (
          <PhotoOption
            photo={item}
            position={chosenUris.indexOf(item.photoUri) + 1}
            onPress={() => togglePhoto(item.photoUri)}
          />
        )}
      />
    </Screen>
  );
}

export function FeaturedPhotosScreen(): ReactElement {
  return <MemoirLoader>{(content) => <FeaturedPhotosForm content={content} />}</MemoirLoader>;
}

const styles = StyleSheet.create({
  option: { padding: 3 },
  photo: { aspectRatio: 1, borderRadius: RADII.tile },
  marker: {
    position: 'absolute',
    top: 9,
    right: 9,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
  },
});
