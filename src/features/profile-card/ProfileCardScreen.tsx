import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useLiveQuery } from '../../data/hooks';
import { unlockedBadgesQuery } from '../../data/repositories/badges';
import { placeSummaryQuery } from '../../data/repositories/checkIns';
import { Column, ErrorState, Header, Hint, LIGHT_COLORS, Screen, ScrollContent } from '../../ui';
import {
  Artboard,
  ArtboardFrame,
  ImageExportControls,
  ImageExportProblem,
  type LoadStatus,
  QueryFallback,
  useCurrentPet,
  useImageExport,
  usePreviewWidth,
} from '../common';
import { ProfileCard } from './ProfileCard';

interface CardPreviewProps {
  card: ReactElement;
  status: LoadStatus;
  onStatusChange(status: LoadStatus): void;
}

function CardPreview({ card, status, onStatusChange }: CardPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { species } = useCurrentPet();
  const width = usePreviewWidth();
  if (status === 'failed') {
    return (
      <ErrorState
        species={species}
        icon={ImageOff}
        title={t('profileCard.failedTitle')}
        message={t('common.images.photoFailed')}
        action={{ label: t('common.tryAgain'), onPress: () => onStatusChange('loading') }}
      />
    );
  }
  return (
    <Column gap={20} align="center" justify="center" style={{ flexGrow: 1 }}>
      <ArtboardFrame>
        <Artboard width={width} onSettled={onStatusChange}>
          {card}
        </Artboard>
        {status === 'loading' && (
          <ActivityIndicator
            aria-label={t('profileCard.loading')}
            size="large"
            color={LIGHT_COLORS.primary}
            style={styles.photoSpinner}
          />
        )}
      </ArtboardFrame>
      <Hint>{t('profileCard.privacy')}</Hint>
    </Column>
  );
}

export function ProfileCardScreen(): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const places = useLiveQuery(placeSummaryQuery, pet.id);
  const badges = useLiveQuery(unlockedBadgesQuery, pet.id);
  const [status, setStatus] = useState<LoadStatus>('loading');
  const card =
    places.data && badges.data ? (
      <ProfileCard pet={pet} cityCount={places.data.cityCount} badgeCount={badges.data.length} />
    ) : null;
  const imageExport = useImageExport({
    pages: card ? [card] : [],
    fileNameParts: [pet.name, t('profileCard.title')],
  });

  return (
    <>
      {imageExport.stage}
      <Screen
        scrolls={false}
        header={<Header title={t('profileCard.title')} />}
        footer={
          <>
            <ImageExportProblem imageExport={imageExport} />
            <ImageExportControls
              imageExport={imageExport}
              shareLabel={t('profileCard.share')}
              disabled={status !== 'loaded'}
            />
          </>
        }
      >
        {card ? (
          <ScrollContent>
            <CardPreview card={card} status={status} onStatusChange={setStatus} />
          </ScrollContent>
        ) : (
          <QueryFallback queries={[places, badges]} heights={[466]} />
        )}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  photoSpinner: { position: 'absolute', top: 0, right: 0, bottom: '25%', left: 0 },
});
