import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { groupBySize, wrapText } from '../../../domain/textLayout';
import { LIGHT_COLORS } from '../../../ui';
import { ArtBox, ArtPhoto, ArtText } from '../../common';
import type { MemoirContent } from '../memoirContent';
import { CONTENT_WIDTH, PageFrame } from './PageFrame';

const PADDING = 22;
const TEXT_WIDTH = CONTENT_WIDTH - 2 * PADDING;
/** Leaves room for the portrait below the text. */
const TEXT_HEIGHT = 288;
const LINE_SPACING = 1.5;
const LARGE_FONT_SIZES = [18, 16, 14.5];
const SMALL_FONT_SIZE = 13;
const PORTRAIT_SIZE = 66;

function paginateNote(note: string, fontSize: number): string[] {
  const lines = wrapText(note, TEXT_WIDTH / fontSize);
  return groupBySize(
    lines,
    () => fontSize * LINE_SPACING,
    () => TEXT_HEIGHT,
  )
    .map((page) => page.join('').trim())
    .filter(Boolean);
}

export function createNotePages(content: MemoirContent, t: TFunction): ReactElement[] {
  const { pet, closingNote } = content;
  const fontSize =
    LARGE_FONT_SIZES.find((size) => paginateNote(closingNote, size).length === 1) ?? SMALL_FONT_SIZE;
  const pageTexts = paginateNote(closingNote, fontSize);
  return (pageTexts.length > 0 ? pageTexts : ['']).map((text, index, pages) => (
    <PageFrame
      key={index}
      content={content}
      title={t('memoir.sections.note')}
      background="brand"
      accent="brandAccent"
    >
      <ArtBox
        style={{
          flex: 1,
          justifyContent: pages.length === 1 ? 'center' : 'flex-start',
          padding: PADDING,
          paddingBottom: 2 * PADDING,
          borderRadius: 18,
          backgroundColor: LIGHT_COLORS.onBrand,
        }}
      >
        <ArtText size={fontSize} style={{ lineHeight: fontSize * LINE_SPACING }}>
          {text}
        </ArtText>
        {index === pages.length - 1 && (
          <ArtBox
            style={{
              position: 'absolute',
              right: -8,
              bottom: -12,
              width: PORTRAIT_SIZE,
              height: PORTRAIT_SIZE,
              borderRadius: PORTRAIT_SIZE / 2,
              padding: 3,
              backgroundColor: LIGHT_COLORS.brandAccent,
            }}
          >
            <ArtBox style={{ flex: 1, borderRadius: PORTRAIT_SIZE / 2, overflow: 'hidden' }}>
              <ArtPhoto photoUri={pet.avatarUri} size="thumbnail" scene="park" species={pet.species} />
            </ArtBox>
          </ArtBox>
        )}
      </ArtBox>
    </PageFrame>
  ));
}
