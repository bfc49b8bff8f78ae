import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';

import { countDaysTogether } from '../../domain/petAge';
import type { Pet } from '../../domain/schemas';
import { fitFontSize } from '../../domain/textLayout';
import { useFormatter } from '../../i18n/FormatterContext';
import { LIGHT_COLORS } from '../../ui';
import {
  ArtBox,
  ArtFigures,
  ArtIcon,
  ArtPhoto,
  ArtText,
  joinDetails,
  Medal,
  useArtScale,
  useCurrentDate,
} from '../common';

const TEXT_WIDTH = 256;
const MEDAL_SIZE = 66;

interface ProfileCardProps {
  pet: Pet;
  cityCount: number;
  badgeCount: number;
}

/** The card carries no microchip or phone number, because it is made to be posted. */
export function ProfileCard({ pet, cityCount, badgeCount }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const scale = useArtScale();
  const dayCount = countDaysTogether(pet, useCurrentDate());
  const details = joinDetails(
    pet.breed || t(`common.species.${pet.species}`),
    pet.sex !== 'unknown' && t(`common.sex.${pet.sex}`),
    pet.birthDate && t('profileCard.born', { date: formatter.formatDate(pet.birthDate) }),
  );
  const figures = (
    [
      ['days', dayCount],
      ['cities', cityCount],
      ['badges', badgeCount],
    ] as const
  ).flatMap(([name, count]) =>
    count === null
      ? []
      : { value: formatter.formatNumber(count), label: t(`profileCard.${name}`, { count }) },
  );

  return (
    <ArtBox style={{ flex: 1, backgroundColor: LIGHT_COLORS.surface }}>
      <ArtBox
        style={{
          height: 48,
          flexDirection: 'row',
          alignItems: 'center',
          gap: 8,
          paddingHorizontal: 20,
          backgroundColor: LIGHT_COLORS.brand,
        }}
      >
        <ArtIcon icon={PawPrint} color="brandAccent" size={20} />
        <ArtText font="display" size={17} color="onBrand">
          {t('common.appName')}
        </ArtText>
      </ArtBox>
      <ArtBox style={{ flex: 1 }}>
        <ArtPhoto photoUri={pet.avatarUri} scene="park" species={pet.species} />
      </ArtBox>
      <ArtBox style={{ gap: 13, paddingHorizontal: 20, paddingTop: 14, paddingBottom: 18 }}>
        <ArtBox style={{ position: 'absolute', top: -34, right: 16 }}>
          <Medal badgeKey="pet_created" size={MEDAL_SIZE * scale} />
        </ArtBox>
        <ArtBox style={{ gap: 1 }}>
          <ArtText font="display" size={fitFontSize(pet.name, TEXT_WIDTH, 34)}>
            {pet.name}
          </ArtText>
          <ArtText size={13.5} color="textMuted">
            {details}
          </ArtText>
        </ArtBox>
        <Svg width={320 * scale} height={2 * scale} viewBox="0 0 320 2">
          <Line
            x1={0}
            x2={320}
            y1={1}
            y2={1}
            stroke={LIGHT_COLORS.border}
            strokeWidth={1.5}
            strokeDasharray={[5, 4]}
          />
        </Svg>
        <ArtFigures figures={figures} />
      </ArtBox>
    </ArtBox>
  );
}
