import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Pill from 'lucide-react-native/icons/pill';
import X from 'lucide-react-native/icons/x';

import type { CurrentDoseState } from '../../domain/medications/doses';
import type { IconComponent, Tone } from '../../ui';

/** `missed` is an unlogged dose that is no longer due, and `untracked` one from before the schedule was entered. */
export const DOSE_APPEARANCES: Record<CurrentDoseState | 'untracked', { icon: IconComponent; tone: Tone }> = {
  given: { icon: Check, tone: 'health' },
  skipped: { icon: X, tone: 'neutral' },
  upcoming: { icon: Clock, tone: 'badges' },
  due: { icon: Pill, tone: 'warning' },
  overdue: { icon: Pill, tone: 'danger' },
  missed: { icon: CircleDashed, tone: 'warning' },
  untracked: { icon: CircleDashed, tone: 'neutral' },
};
