import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Pet } from '../../domain/schemas';
import { PetArtwork, RADII, useTheme } from '../../ui';
import { StoredPhoto } from './photos/StoredPhoto';

/** The pet's photo, or the drawing of its species. */
export function PetAvatar({
  pet,
  size,
}: {
  pet: Pick<Pet, 'species' | 'avatarUri'>;
  size: number;
}): ReactElement {
  const { colors } = useTheme();
  const style = {
    width: size,
    height: size,
    borderRadius: RADII.round,
    overflow: 'hidden',
    backgroundColor: colors.healthTint,
  } as const;
  const artwork = (
    <Svg width={size} height={size} viewBox="-6 -4 212 200">
      <PetArtwork species={pet.species} />
    </Svg>
  );
  return (
    <View aria-hidden style={style}>
      {pet.avatarUri === null ? (
        artwork
      ) : (
        <StoredPhoto photoUri={pet.avatarUri} style={style} fallback={artwork} />
      )}
    </View>
  );
}
