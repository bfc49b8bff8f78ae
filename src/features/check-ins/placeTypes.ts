import type { TFunction } from 'i18next';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Coffee from 'lucide-react-native/icons/coffee';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import Mountain from 'lucide-react-native/icons/mountain';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Scissors from 'lucide-react-native/icons/scissors';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';

import { PLACE_TYPES, type PlaceType } from '../../domain/schemas';
import type { IconComponent, Option } from '../../ui';

export const PLACE_TYPE_ICONS: Record<PlaceType, IconComponent> = {
  park: Trees,
  beach: TreePalm,
  mountain: Mountain,
  restaurant: Utensils,
  cafe: Coffee,
  hotel: BedDouble,
  vet_clinic: Stethoscope,
  grooming_shop: Scissors,
  pet_store: Store,
  friends_home: HouseHeart,
  other: PawPrint,
};

export function listPlaceTypeOptions(t: TFunction): Option<PlaceType>[] {
  return PLACE_TYPES.map((value) => ({
    value,
    label: t(`checkIns.placeTypes.${value}`),
    icon: PLACE_TYPE_ICONS[value],
  }));
}
