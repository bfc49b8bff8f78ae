import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Species } from '../../domain/schemas';
import { PetArtwork } from './PetArtwork';
import { SCENES } from './scenes';

/** A landscape, optionally with a pet, that covers its parent. It stands in where there is no photo. */
export function SceneIllustration({
  scene,
  species,
}: {
  scene: keyof typeof SCENES;
  species?: Species;
}): ReactElement {
  const Scene = SCENES[scene];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 300" preserveAspectRatio="xMidYMax slice">
        <Scene />
        {species && <PetArtwork species={species} transform="translate(100 104)" />}
      </Svg>
    </View>
  );
}
