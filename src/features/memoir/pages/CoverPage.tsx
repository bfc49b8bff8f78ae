import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fitFontSize } from '../../../domain/textLayout';
import { LIGHT_COLORS } from '../../../ui';
import { ArtBox, ArtIcon, ArtPhoto, ArtText } from '../../common';
import type { PageProps } from './PageFrame';

const SPARKLES = [
  { left: 34, top: 150, size: 18 },
  { left: 62, top: 124, size: 10 },
  { left: 292, top: 136, size: 13 },
  { left: 312, top: 340, size: 16 },
  { left: 32, top: 366, size: 10 },
];

function getArchStyle(width: number, bottomRadius: number): Record<string, number> {
  return {
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
}

export function CoverPage({ content: { pet, year, featuredPhotoUris } }: PageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ArtBox
      style={{ flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: LIGHT_COLORS.brand }}
    >
      <ArtBox
        style={{
          position: 'absolute',
          top: 10,
          right: 10,
          bottom: 10,
          left: 10,
          borderRadius: 14,
          borderWidth: 1,
          borderColor: LIGHT_COLORS.brandAccent,
          opacity: 0.45,
        }}
      />
      {SPARKLES.map(({ size, ...position }) => (
        <ArtBox key={position.top} style={{ position: 'absolute', ...position }}>
          <ArtIcon icon={Sparkle} color="brandAccent" size={size} />
        </ArtBox>
      ))}
      <ArtText font="strong" size={12} color="brandAccent" style={{ letterSpacing: 3 }}>
        {t('memoir.cover.overline')}
      </ArtText>
      <ArtText font="display" size={fitFontSize(pet.name, 290, 50)} color="onBrand" align="center">
        {pet.name}
      </ArtText>
      <ArtBox
        style={{
          marginTop: 12,
          marginBottom: 14,
          padding: 5,
          backgroundColor: LIGHT_COLORS.onBrand,
          ...getArchStyle(240, 16),
        }}
      >
        <ArtBox style={{ width: 230, height: 254, overflow: 'hidden', ...getArchStyle(230, 11) }}>
          <ArtPhoto photoUri={featuredPhotoUris[0] ?? pet.avatarUri} scene="mountain" species={pet.species} />
        </ArtBox>
      </ArtBox>
      <ArtText font="display" size={34} color="brandAccent">
        {String(year)}
      </ArtText>
    </ArtBox>
  );
}
