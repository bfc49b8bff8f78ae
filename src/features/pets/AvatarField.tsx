import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Species } from '../../domain/schemas';
import { Button, Column, IconButton, Row, useField } from '../../ui';
import { PetAvatar, PhotoProblemMessage, usePhotoImport } from '../common';

export function AvatarField(): ReactElement {
  const { t } = useTranslation();
  const species: Species = useWatch({ name: 'species' });
  const { value: avatarUri, onChange } = useField<string | null>('avatarUri');
  const { pickPhotos, isImporting, problem } = usePhotoImport(1, (photoUri) => onChange(photoUri));
  return (
    <Column gap={12}>
      <View style={styles.avatar}>
        <PetAvatar pet={{ species, avatarUri }} size={120} />
        {avatarUri !== null && (
          <View style={styles.removeButton}>
            <IconButton icon={X} label={t('pets.form.removePhoto')} onPress={() => onChange(null)} />
          </View>
        )}
      </View>
      <Row wrap gap={8} justify="center">
        <Button
          compact
          variant="secondary"
          icon={ImagePlus}
          label={t('common.photos.library')}
          disabled={isImporting}
          onPress={() => pickPhotos('library')}
        />
        <Button
          compact
          variant="secondary"
          icon={Camera}
          label={t('common.photos.camera')}
          disabled={isImporting}
          onPress={() => pickPhotos('camera')}
        />
      </Row>
      {problem && <PhotoProblemMessage problem={problem} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center', paddingHorizontal: 24 },
  removeButton: { position: 'absolute', top: 0, right: 0 },
});
