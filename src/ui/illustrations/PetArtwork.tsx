import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { Species } from '../../domain/schemas';
import { CatArtwork } from './CatArtwork';
import { DogArtwork } from './DogArtwork';
import { RabbitArtwork } from './RabbitArtwork';

const ARTWORK_BY_SPECIES = { dog: DogArtwork, cat: CatArtwork, other: RabbitArtwork };

/** A portrait in a 200 × 200 view box, for use inside an `Svg`. */
export function PetArtwork({ species, transform }: { species: Species; transform?: string }): ReactElement {
  const Artwork = ARTWORK_BY_SPECIES[species];
  return (
    <G transform={transform}>
      <Artwork />
    </G>
  );
}
