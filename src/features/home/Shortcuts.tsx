import { type Href, router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/history';
import IdCard from 'lucide-react-native/icons/id-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonth, getYear, toCalendarDate } from '../../domain/dates';
import { Card, type IconComponent, ListRow, Pair, type Tone } from '../../ui';
import { useCurrentDate, useCurrentPet } from '../common';

interface ShortcutProps {
  href: Href;
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string | undefined;
}

function Shortcut({ href, icon, tone, ...texts }: ShortcutProps): ReactElement {
  return (
    <Card style={{ flexGrow: 1, justifyContent: 'center', padding: 0 }}>
      <ListRow tile={{ icon, tone }} onPress={() => router.navigate(href)} {...texts} />
    </Card>
  );
}

/** In January the memoir to read is last year's, provided that the pet was added by then. */
function useMemoirShortcut(): Pick<ShortcutProps, 'href' | 'subtitle'> {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const today = useCurrentDate();
  const year = getYear(today);
  if (pet.archivedOn !== null) return { href: '/memoir', subtitle: t('home.shortcuts.memoirArchived') };
  const wasAddedEarlier = getYear(toCalendarDate(new Date(pet.createdAt))) < year;
  if (wasAddedEarlier && getMonth(today) === `${year}-01`) {
    const params = { year: year - 1 };
    return { href: { pathname: '/memoir', params }, subtitle: t('home.shortcuts.memoirLastYear', params) };
  }
  return { href: '/memoir', subtitle: t('home.shortcuts.memoirYear', { year }) };
}

/** `diaryEntryCount` is undefined while it loads. */
export function Shortcuts({ diaryEntryCount }: { diaryEntryCount: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const memoirShortcut = useMemoirShortcut();
  const diarySubtitle =
    diaryEntryCount === undefined ? undefined : t('home.shortcuts.diaryCount', { count: diaryEntryCount });
  return (
    <>
      <Pair
        first={
          <Shortcut
            href="/diary"
            icon={BookOpen}
            tone="diary"
            title={t('home.shortcuts.diary')}
            subtitle={diarySubtitle}
          />
        }
        second={
          <Shortcut icon={Sparkles} tone="expenses" title={t('home.shortcuts.memoir')} {...memoirShortcut} />
        }
      />
      <Pair
        first={
          <Shortcut
            href="/timeline"
            icon={History}
            tone="map"
            title={t('home.shortcuts.timeline')}
            subtitle={t('home.shortcuts.timelineHint')}
          />
        }
        second={
          <Shortcut
            href="/profile-card"
            icon={IdCard}
            tone="health"
            title={t('home.shortcuts.card')}
            subtitle={t('home.shortcuts.cardHint')}
          />
        }
      />
    </>
  );
}
