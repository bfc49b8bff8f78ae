import Award from 'lucide-react-native/icons/award';
import BookHeart from 'lucide-react-native/icons/book-heart';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Feather from 'lucide-react-native/icons/feather';
import MapPin from 'lucide-react-native/icons/map-pin';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';
import Wallet from 'lucide-react-native/icons/wallet';
import Weight from 'lucide-react-native/icons/weight';

import { TIMELINE_KINDS, type TimelineKind } from '../../domain/timeline';
import type { IconComponent, Tone } from '../../ui';

export const KIND_STYLES: Record<TimelineKind, { icon: IconComponent; tone: Tone }> = {
  diaryEntries: { icon: Feather, tone: 'diary' },
  checkIns: { icon: MapPin, tone: 'map' },
  illnessCases: { icon: Stethoscope, tone: 'warning' },
  illnessEntries: { icon: ClipboardList, tone: 'warning' },
  vaccineDoses: { icon: Syringe, tone: 'health' },
  medicationSchedules: { icon: Pill, tone: 'health' },
  weightEntries: { icon: Weight, tone: 'health' },
  expenses: { icon: Wallet, tone: 'expenses' },
  badgeUnlocks: { icon: Award, tone: 'badges' },
  memoirs: { icon: BookHeart, tone: 'primary' },
  pets: { icon: PawPrint, tone: 'primary' },
};

/** The kinds that each filter chip selects, in the chips' order. */
export const KINDS_BY_FILTER = {
  all: TIMELINE_KINDS,
  diary: ['diaryEntries', 'memoirs'],
  places: ['checkIns'],
  vaccines: ['vaccineDoses'],
  illness: ['illnessCases', 'illnessEntries'],
  medication: ['medicationSchedules'],
  weight: ['weightEntries'],
  expenses: ['expenses'],
  badges: ['badgeUnlocks'],
} satisfies Record<string, readonly TimelineKind[]>;

export type FilterName = keyof typeof KINDS_BY_FILTER;

export const FILTER_NAMES = Object.keys(KINDS_BY_FILTER) as FilterName[];
