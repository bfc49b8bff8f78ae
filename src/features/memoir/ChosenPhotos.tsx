import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card, IconButton, Row, SCREEN_MARGIN } from '../../ui';
import { StoredPhoto } from '../common';

interface ChosenPhotosProps {
  photoUris: string[];
  onChange(photoUris: string[]): void;
}

/** The featured photos in order, each with buttons that move it earlier and remove it. */
export function ChosenPhotos({ photoUris, onChange }: ChosenPhotosProps): ReactElement {
  const { t } = useTranslation();

  function moveEarlier(photoUri: string, index: number): void {
    const otherUris = photoUris.filter((otherUri) => otherUri !== photoUri);
    onChange([...otherUris.slice(0, index - 1), photoUri, ...otherUris.slice(index - 1)]);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -SCREEN_MARGIN }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: SCREEN_MARGIN }}
    >
      {photoUris.map((photoUri, index) => (
        <Card
          key={photoUri}
          style={{ padding: 0, gap: 0, borderRadius: 16, overflow: 'hidden', boxShadow: [] }}
        >
          <StoredPhoto photoUri={photoUri} style={{ width: 96, height: 88 }} />
          <Row justify="space-around">
            <IconButton
              variant="plain"
              icon={ArrowLeft}
              label={t('memoir.photos.moveEarlier', { number: index + 1 })}
              disabled={index === 0}
              onPress={() => moveEarlier(photoUri, index)}
            />
            <IconButton
              variant="plain"
              icon={X}
              label={t('common.photos.remove', { number: index + 1 })}
              onPress={() => onChange(photoUris.filter((otherUri) => otherUri !== photoUri))}
            />
          </Row>
        </Card>
      ))}
    </ScrollView>
  );
}
