import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBySize } from '../../../domain/textLayout';
import { useFormatter } from '../../../i18n/FormatterContext';
import { SceneIllustration } from '../../../ui';
import { ArtBox, ArtText, Medal, useArtScale } from '../../common';
import type { MemoirContent } from '../memoirContent';
import { IllustratedNote, PageFrame, Panel } from './PageFrame';

const MAX_BADGES_PER_PAGE = 9;
const DENSE_COLUMN_COUNT = 3;
/** A page with at most this many badges also tells each one's story. */
const MAX_STORY_COUNT = 2;
/** The first layout whose `maxCount` holds the page's badges is used. */
const LAYOUTS = [
  { maxCount: 1, cellWidth: 270, medalSize: 170, fontSize: 20 },
  { maxCount: 2, cellWidth: 290, medalSize: 96, fontSize: 15 },
  { maxCount: 4, cellWidth: 140, medalSize: 100, fontSize: 13.5 },
] as const;
const DENSE_LAYOUT = { cellWidth: 96, medalSize: 62, fontSize: 11 };

function MedalGrid({ pet, badges }: Pick<MemoirContent, 'pet' | 'badges'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const scale = useArtScale();
  const { cellWidth, medalSize, fontSize } =
    LAYOUTS.find(({ maxCount }) => badges.length <= maxCount) ?? DENSE_LAYOUT;
  return (
    <Panel fill padding={8}>
      <ArtBox style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: 14 }}>
        {badges.map(({ badgeKey, date }) => (
          <ArtBox key={badgeKey} style={{ width: cellWidth, alignItems: 'center' }}>
            <Medal badgeKey={badgeKey} size={medalSize * scale} />
            <ArtText font="display" size={fontSize} align="center" style={{ marginTop: 4 }}>
              {t(`badges.items.${badgeKey}.name`)}
            </ArtText>
            <ArtText size={fontSize * 0.85} color="textMuted">
              {formatter.formatDate(date, 'longWithoutYear')}
            </ArtText>
            {badges.length <= MAX_STORY_COUNT && (
              <ArtText size={fontSize * 0.75} color="badges" align="center" style={{ marginTop: 2 }}>
                {t(`badges.items.${badgeKey}.story`, { name: pet.name })}
              </ArtText>
            )}
          </ArtBox>
        ))}
      </ArtBox>
    </Panel>
  );
}

export function createBadgePages(content: MemoirContent, t: TFunction): ReactElement[] {
  const { pet, badges } = content;
  const frameProps = {
    content,
    title: t('memoir.sections.badges'),
    background: 'badgesTint',
    accent: 'badges',
  } as const;
  if (badges.length === 0) {
    return [
      <PageFrame key="empty" {...frameProps}>
        <IllustratedNote
          illustration={<SceneIllustration scene="mountain" species={pet.species} />}
          message={t('memoir.badges.empty')}
        />
      </PageFrame>,
    ];
  }
  const pageCount = Math.ceil(badges.length / MAX_BADGES_PER_PAGE);
  // Whole rows, spread evenly over the pages.
  const badgesPerPage = Math.ceil(badges.length / pageCount / DENSE_COLUMN_COUNT) * DENSE_COLUMN_COUNT;
  return groupBySize(
    badges,
    () => 1,
    () => badgesPerPage,
  ).map((pageBadges, index) => (
    <PageFrame key={index} {...frameProps}>
      <MedalGrid pet={pet} badges={pageBadges} />
    </PageFrame>
  ));
}
