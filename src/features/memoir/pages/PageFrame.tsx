import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement, ReactNode } from 'react';

import { type ColorName, LIGHT_COLORS } from '../../../ui';
import { ArtBox, ArtIcon, ArtText, joinDetails } from '../../common';
import type { MemoirContent } from '../memoirContent';

export const CONTENT_WIDTH = 312;
/** The height between the title and the footer. */
export const CONTENT_HEIGHT = 366;

export interface PageProps {
  content: MemoirContent;
}

interface PageFrameProps extends PageProps {
  title: string;
  background: ColorName;
  accent: ColorName;
  children: ReactNode;
}

/** The title, margins and footer of every page after the cover. */
export function PageFrame({ content, title, background, accent, children }: PageFrameProps): ReactElement {
  return (
    <ArtBox
      style={{ flex: 1, paddingHorizontal: 24, paddingTop: 26, backgroundColor: LIGHT_COLORS[background] }}
    >
      <ArtText font="display" size={26} color={accent} style={{ height: 46, flexShrink: 0 }}>
        {title}
      </ArtText>
      <ArtBox style={{ height: CONTENT_HEIGHT, gap: 12 }}>{children}</ArtBox>
      <ArtBox
        style={{ flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 }}
      >
        <ArtIcon icon={PawPrint} color={accent} size={12} />
        <ArtText font="strong" size={10.5} color={accent}>
          {joinDetails(content.pet.name, String(content.year))}
        </ArtText>
      </ArtBox>
    </ArtBox>
  );
}

/** A white card on a page. `fill` makes it take the page's remaining height. */
export function Panel({
  fill,
  padding = 14,
  children,
}: {
  fill?: boolean;
  padding?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <ArtBox
      style={{
        flexGrow: fill ? 1 : 0,
        justifyContent: 'center',
        padding,
        borderRadius: 18,
        overflow: 'hidden',
        backgroundColor: LIGHT_COLORS.surface,
      }}
    >
      {children}
    </ArtBox>
  );
}

/** An illustration with a sentence, for a section that has nothing to list. */
export function IllustratedNote({
  illustration,
  message,
}: {
  illustration: ReactElement;
  message: string;
}): ReactElement {
  return (
    <Panel fill padding={0}>
      <ArtBox style={{ flexGrow: 1 }}>{illustration}</ArtBox>
      <ArtText font="display" size={16} align="center" style={{ padding: 18, flexShrink: 0 }}>
        {message}
      </ArtText>
    </Panel>
  );
}
