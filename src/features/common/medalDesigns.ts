import Bandage from 'lucide-react-native/icons/bandage';
import Building from 'lucide-react-native/icons/building';
import Cake from 'lucide-react-native/icons/cake';
import Compass from 'lucide-react-native/icons/compass';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Mountain from 'lucide-react-native/icons/mountain';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Receipt from 'lucide-react-native/icons/receipt';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import TrainFront from 'lucide-react-native/icons/train-front';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import type { BadgeKey } from '../../domain/schemas';
import type { IconComponent } from '../../ui';

/** Artwork colours, which are the same in both themes. */
const PALETTES = {
  gold: { rim: '#B7790B', face: '#EBA92A' },
  green: { rim: '#1B6B5C', face: '#2E8B78' },
  rose: { rim: '#A93A5C', face: '#D96C8A' },
  blue: { rim: '#2A62A0', face: '#4F8FCF' },
  aqua: { rim: '#1C7585', face: '#39A3B3' },
  violet: { rim: '#6B48A3', face: '#9375C9' },
  copper: { rim: '#A4521F', face: '#DB8040' },
};

interface MedalDesign {
  icon: IconComponent;
  rim: string;
  face: string;
}

export const MEDAL_DESIGNS: Record<BadgeKey, MedalDesign> = {
  pet_created: { icon: PawPrint, ...PALETTES.gold },
  dose_count_1: { icon: Shield, ...PALETTES.green },
  dose_count_5: { icon: ShieldCheck, ...PALETTES.green },
  illness_case_count_1: { icon: Bandage, ...PALETTES.copper },
  illness_case_recovered: { icon: Heart, ...PALETTES.rose },
  check_in_count_1: { icon: Compass, ...PALETTES.blue },
  city_count_2: { icon: Building, ...PALETTES.blue },
  city_count_5: { icon: TrainFront, ...PALETTES.violet },
  check_in_beach: { icon: TreePalm, ...PALETTES.aqua },
  check_in_mountain: { icon: Mountain, ...PALETTES.green },
  favorite_count_10: { icon: Star, ...PALETTES.gold },
  diary_entry_count_1: { icon: Feather, ...PALETTES.rose },
  milestone_count_5: { icon: Flag, ...PALETTES.violet },
  expense_count_1: { icon: Receipt, ...PALETTES.copper },
  expense_month_count_3: { icon: PiggyBank, ...PALETTES.rose },
  weight_entry_count_10: { icon: Sprout, ...PALETTES.aqua },
  days_together_365: { icon: Cake, ...PALETTES.gold },
};
