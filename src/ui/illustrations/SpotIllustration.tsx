import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Species } from '../../domain/schemas';
import { Icon, type IconComponent } from '../Icon';
import { useTheme } from '../theme';
import { RADII, type Tone } from '../tokens';
import { PetArtwork } from './PetArtwork';

const SIZE = 148;

/** A pet on a disc in the module's colour, with the module's icon. */
export function SpotIllustration({
  species,
  tone,
  icon,
}: {
  species: Species;
  tone: Tone;
  icon: IconComponent;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <View style={[styles.disc, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Svg width={SIZE} height={SIZE} viewBox="-20 -40 240 240">
          <PetArtwork species={species} />
        </Svg>
      </View>
      <View style={[styles.emblem, { backgroundColor: colors[tone], borderColor: colors.background }]}>
        <Icon icon={icon} color="background" size={22} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.round, overflow: 'hidden' },
  emblem: {
    position: 'absolute',
    right: -8,
    bottom: 0,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 4,
  },
});
