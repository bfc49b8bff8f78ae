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

import { TIMELINE_KINDS, type TimelineKind, type TimelineRow } from '../../domain/timeline';
import type { IconComponent, Tone } from '../../ui';
import { PLACE_TYPE_ICONS } from '../check-ins';
import { MILESTONE_ICONS } from '../diary';
import { CATEGORY_STYLES } from '../expenses';

interface RowStyle {
  icon: IconComponent;
  tone: Tone;
}

const KIND_STYLES: Record<TimelineKind, RowStyle> = {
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

const LABEL_ICONS: Partial<Record<TimelineKind, Record<string, IconComponent>>> = {
  diaryEntries: MILESTONE_ICONS,
  checkIns: PLACE_TYPE_ICONS,
  expenses: Object.fromEntries(
    Object.entries(CATEGORY_STYLES).map(([category, { icon }]) => [category, icon]),
  ),
};

/** Returns the kind's colour, with the icon of the row's milestone, place type or category where it has one. */
export function getRowStyle({ kind, labelKey }: TimelineRow): RowStyle {
  const { icon, tone } = KIND_STYLES[kind];
  return { icon: LABEL_ICONS[kind]?.[labelKey ?? ''] ?? icon, tone };
}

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
