import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MAX_PHOTO_COUNT } from '../../../domain/schemas';
import type { PickedPhoto } from '../../../platform/photos';
import { FieldFrame, Icon, RADII, Row, Section, Text, Touchable, useField, useTheme } from '../../../ui';
import { getPhotoViewerHref } from '../routes';
import { PhotoProblemMessage } from './PhotoProblemMessage';
import { StoredPhoto } from './StoredPhoto';
import { usePhotoImport } from './usePhotoImport';

const SOURCES = [
  { source: 'library', icon: ImagePlus },
  { source: 'camera', icon: Camera },
] as const;

interface PhotoFieldProps {
  label?: string;
  /** Receives each added photo with its date and position. */
  onPhotoAdded?(photo: PickedPhoto): void;
}

/** A section that edits the form's `photoUris`. */
export function PhotoField({ label, onPhotoAdded }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getValues, setFocus } = useFormContext<{ photoUris: string[] }>();
  const field = useField<string[]>('photoUris');
  const photoUris = field.value;
  const { pickPhotos, isImporting, problem } = usePhotoImport(
    MAX_PHOTO_COUNT - photoUris.length,
    (photoUri, photo) => {
      field.onChange([...getValues('photoUris'), photoUri]);
      onPhotoAdded?.(photo);
    },
  );
  // Scrolls to the field, whose message would otherwise appear behind the Save button.
  useEffect(() => {
    if (problem) setFocus('photoUris');
  }, [problem, setFocus]);

  return (
    <FieldFrame field={field}>
      <Section title={label ?? t('common.photos.title')}>
        <Row wrap gap={8}>
          {photoUris.map((photoUri, index) => (
            <View key={index}>
              <Touchable
                aria-label={t('common.photos.open', { number: index + 1, total: photoUris.length })}
                onPress={() => router.push(getPhotoViewerHref(photoUris, index))}
              >
                <StoredPhoto photoUri={photoUri} style={styles.tile} />
              </Touchable>
              <Touchable
                aria-label={t('common.photos.remove', { number: index + 1 })}
                onPress={() => field.onChange(photoUris.filter((_, otherIndex) => otherIndex !== index))}
                style={styles.remove}
              >
                <View style={[styles.removeDisc, { backgroundColor: colors.text }]}>
                  <Icon icon={X} color="background" size={14} />
                </View>
              </Touchable>
            </View>
          ))}
          {isImporting && (
            <ActivityIndicator
              aria-label={t('common.photos.adding')}
              color={colors.primary}
              style={[styles.tile, { backgroundColor: colors.neutralTint }]}
            />
          )}
          {SOURCES.map(({ source, icon }) => (
            <Touchable
              key={source}
              disabled={isImporting}
              onPress={() => pickPhotos(source)}
              style={[styles.tile, styles.addTile, { backgroundColor: colors.primaryTint }]}
            >
              <Icon icon={icon} color="primary" size={22} />
              <Text variant="caption" strong color="primary" maxScale={1.3}>
                {t(`common.photos.${source}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
        {problem && <PhotoProblemMessage problem={problem} />}
      </Section>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: { width: 81, height: 81, borderRadius: RADII.tile },
  addTile: { alignItems: 'center', justifyContent: 'center', gap: 4 },
  remove: { position: 'absolute', top: -6, right: -6, alignItems: 'flex-end', padding: 9 },
  removeDisc: { padding: 4, borderRadius: RADII.round },
});
