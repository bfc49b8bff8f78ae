import Bath from 'lucide-react-native/icons/bath';
import Cake from 'lucide-react-native/icons/cake';
import Ear from 'lucide-react-native/icons/ear';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import Luggage from 'lucide-react-native/icons/luggage';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { MilestoneKey } from '../../domain/schemas';
import type { IconComponent } from '../../ui';

export const MILESTONE_ICONS: Record<MilestoneKey, IconComponent> = {
  came_home: HouseHeart,
  first_bath: Bath,
  learned_name: Ear,
  learned_shake: PawPrint,
  first_walk: Footprints,
  first_trip: Luggage,
  first_sea: Sailboat,
  first_snow: Snowflake,
  first_birthday: Cake,
  first_vet_visit: Stethoscope,
  met_best_friend: HeartHandshake,
};
