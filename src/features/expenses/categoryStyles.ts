import Bone from 'lucide-react-native/icons/bone';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { ExpenseCategory } from '../../domain/schemas';
import type { IconComponent, Tone } from '../../ui';

/** `color` is for charts, and is the same in both themes. `tone` is the theme's nearest hue. */
export const CATEGORY_STYLES: Record<ExpenseCategory, { icon: IconComponent; tone: Tone; color: string }> = {
  food: { icon: Bone, tone: 'expenses', color: '#E9A426' },
  medical: { icon: Stethoscope, tone: 'health', color: '#2E8B78' },
  grooming: { icon: Scissors, tone: 'diary', color: '#D96C8A' },
  supplies: { icon: ShoppingBag, tone: 'map', color: '#4A86C5' },
  services: { icon: ConciergeBell, tone: 'badges', color: '#8B6BC0' },
  other: { icon: Ellipsis, tone: 'neutral', color: '#A59D92' },
};
