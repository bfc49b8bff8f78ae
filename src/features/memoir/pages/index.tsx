import type { TFunction } from 'i18next';
import Award from 'lucide-react-native/icons/award';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Feather from 'lucide-react-native/icons/feather';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';

import type { IconComponent } from '../../../ui';
import type { MemoirContent } from '../memoirContent';
import { createBadgePages } from './badgePages';
import { CoverPage } from './CoverPage';
import { DaysPage } from './DaysPage';
import { createHealthPages } from './healthPages';
import { createMapPages } from './mapPages';
import { MomentsPage } from './MomentsPage';
import { createNotePages } from './notePages';

interface MemoirSection {
  name: 'cover' | 'days' | 'health' | 'map' | 'moments' | 'badges' | 'note';
  icon: IconComponent;
  /** Returns at least one page. A section that does not fit continues on more. */
  createPages(content: MemoirContent, t: TFunction): ReactElement[];
}

export interface MemoirPage {
  section: MemoirSection;
  element: ReactElement;
}

export const SECTIONS: MemoirSection[] = [
  { name: 'cover', icon: PawPrint, createPages: (content) => [<CoverPage key="cover" content={content} />] },
  {
    name: 'days',
    icon: CalendarHeart,
    createPages: (content) => [<DaysPage key="days" content={content} />],
  },
  { name: 'health', icon: HeartPulse, createPages: createHealthPages },
  { name: 'map', icon: MapIcon, createPages: createMapPages },
  {
    name: 'moments',
    icon: Images,
    createPages: (content) => [<MomentsPage key="moments" content={content} />],
  },
  { name: 'badges', icon: Award, createPages: createBadgePages },
  { name: 'note', icon: Feather, createPages: createNotePages },
];

export function createMemoirPages(content: MemoirContent, t: TFunction): MemoirPage[] {
  return SECTIONS.flatMap((section) =>
    section.createPages(content, t).map((element) => ({ section, element })),
  );
}
