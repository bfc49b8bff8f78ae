import type { ReactElement } from 'react';

import { estimateTextWidth, groupBySize, wrapText } from '../../../domain/textLayout';
import { type IconComponent, LIGHT_COLORS, type Tone } from '../../../ui';
import { ArtBox, ArtIcon, ArtText } from '../../common';
import { CONTENT_HEIGHT, CONTENT_WIDTH } from './PageFrame';

const FONT_SIZE = 11;
const LINE_HEIGHT = 14;
const GAP = 5;
const PADDING_VERTICAL = 5;
/** The icon and the horizontal padding. */
const DECORATION_WIDTH = 35;
const MIN_ILLUSTRATION_HEIGHT = 100;

export interface Tag {
  label: string;
  icon: IconComponent;
  tone: Tone;
}

function measureRowHeight(row: Tag[]): number {
  const lineCounts = row.map(
    (tag) => wrapText(tag.label, (CONTENT_WIDTH - DECORATION_WIDTH) / FONT_SIZE).length,
  );
  return Math.max(...lineCounts) * LINE_HEIGHT + 2 * PADDING_VERTICAL + GAP;
}

function groupIntoRows(tags: Tag[]): Tag[][] {
  return groupBySize(
    tags,
    (tag) => estimateTextWidth(tag.label) * FONT_SIZE + DECORATION_WIDTH + GAP,
    () => CONTENT_WIDTH + GAP,
  );
}

export function measureTagsHeight(tags: Tag[]): number {
  return groupIntoRows(tags).reduce((height, row) => height + measureRowHeight(row), -GAP);
}

/** Splits `tags` into pages. The first has `firstHeight` for them and exists even when there are none. */
export function paginateTags(tags: Tag[], firstHeight: number): Tag[][] {
  const pages = groupBySize(
    groupIntoRows(tags),
    measureRowHeight,
    (pageIndex) => (pageIndex === 0 ? firstHeight : CONTENT_HEIGHT) + GAP,
  );
  return pages.length > 0 ? pages.map((page) => page.flat()) : [[]];
}

export function TagList({ tags }: { tags: Tag[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <ArtBox style={{ flexDirection: 'row', flexWrap: 'wrap', gap: GAP }}>
      {tags.map(({ label, icon, tone }, index) => (
        <ArtBox
          key={index}
          style={{
            maxWidth: CONTENT_WIDTH,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 5,
            paddingHorizontal: 9,
            paddingVertical: PADDING_VERTICAL,
            borderRadius: 12,
            backgroundColor: LIGHT_COLORS.surface,
          }}
        >
          <ArtIcon icon={icon} color={tone} size={12} />
          <ArtText font="strong" size={FONT_SIZE} style={{ lineHeight: LINE_HEIGHT }}>
            {label}
          </ArtText>
        </ArtBox>
      ))}
    </ArtBox>
  );
}

/** Fills the space that `tags` leave on a continuation page. */
export function TagPageFiller({
  tags,
  illustration,
}: {
  tags: Tag[];
  illustration: ReactElement;
}): ReactElement | null {
  if (CONTENT_HEIGHT - measureTagsHeight(tags) < MIN_ILLUSTRATION_HEIGHT) return null;
  return <ArtBox style={{ flex: 1, borderRadius: 18, overflow: 'hidden' }}>{illustration}</ArtBox>;
}
