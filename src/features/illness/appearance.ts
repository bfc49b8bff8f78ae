import Activity from 'lucide-react-native/icons/activity';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Microscope from 'lucide-react-native/icons/microscope';
import Pill from 'lucide-react-native/icons/pill';
import Thermometer from 'lucide-react-native/icons/thermometer';

import type { IllnessCase, IllnessEntry } from '../../domain/schemas';
import type { IconComponent, Tone } from '../../ui';

export interface Appearance {
  icon: IconComponent;
  tone: Tone;
}

export const STATUS_APPEARANCES: Record<IllnessCase['status'], Appearance> = {
  active: { icon: Thermometer, tone: 'warning' },
  chronic: { icon: Activity, tone: 'map' },
  recovered: { icon: HeartPulse, tone: 'health' },
};

export const ENTRY_APPEARANCES: Record<IllnessEntry['type'], Appearance> = {
  medication: { icon: Pill, tone: 'badges' },
  check: { icon: Microscope, tone: 'map' },
  recovery: { icon: Heart, tone: 'health' },
};

export const SCHEDULE_APPEARANCE: Appearance = { icon: CalendarClock, tone: 'badges' };
