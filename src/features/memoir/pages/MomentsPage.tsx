import Feather from 'lucide-react-native/icons/feather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBySize } from '../../../domain/textLayout';
import { useFormatter } from '../../../i18n/FormatterContext';
import { LIGHT_COLORS, SceneIllustration } from '../../../ui';
import { ArtBox, ArtPhoto, ArtText } from '../../common';
import { IllustratedNote, PageFrame, type PageProps } from './PageFrame';
import { paginateTags, type Tag, TagList } from './tags';

/** The number of photos in each row, for 1 to 9 photos. */
const ROW_LAYOUTS = [[1], [1, 1], [1, 2], [2, 2], [2, 3], [2, 2, 2], [2, 3, 2], [3, 2, 3], [3, 3, 3]];
const TILTS = ['-1.4deg', '1.2deg', '-0.6deg', '0.9deg'];
const DIARY_TAG_HEIGHT = 111;
/** Two photos are staggered by this much. At full width, their crop would cut off the pet. */
const STAGGER_WIDTH = 84;

function Print({
  content,
  photoUri,
  isSmall,
}: PageProps & { photoUri: string; isSmall: boolean }): ReactElement {
  const formatter = useFormatter();
  const date = content.photos.find((photo) => photo.photoUri === photoUri)?.date;
  const rotate = TILTS[content.featuredPhotoUris.indexOf(photoUri) % TILTS.length] ?? '0deg';
  return (
    <ArtBox
      style={{
        flex: 1,
        padding: 5,
        paddingBottom: 0,
        borderRadius: 6,
        backgroundColor: LIGHT_COLORS.surface,
        transform: [{ rotate }],
      }}
    >
      <ArtBox style={{ flex: 1, borderRadius: 3, overflow: 'hidden' }}>
        <ArtPhoto
          photoUri={photoUri}
          size={isSmall ? 'thumbnail' : 'full'}
          scene="park"
          species={content.pet.species}
        />
      </ArtBox>
      <ArtText
        font="display"
        size={9.5}
        color="diary"
        align="center"
        style={{ height: 19, lineHeight: 19, flexShrink: 0 }}
      >
        {date ? formatter.formatDate(date, 'longWithoutYear') : String(content.year)}
      </ArtText>
    </ArtBox>
  );
}

/** Without photos, the year's latest diary titles are its moments. */
function WrittenMoments({ content: { pet, diaryEntries } }: PageProps): ReactElement {
  const { t } = useTranslation();
  const allTags = diaryEntries
    .map(({ title }): Tag => ({ label: title, icon: Feather, tone: 'diary' }))
    .reverse();
  const [tags = []] = paginateTags(allTags, DIARY_TAG_HEIGHT);
  return (
    <>
      <IllustratedNote
        illustration={<SceneIllustration scene="snow" species={pet.species} />}
        message={t('memoir.moments.empty')}
      />
      <TagList tags={tags} />
    </>
  );
}

export function MomentsPage({ content }: PageProps): ReactElement {
  const { t } = useTranslation();
  const { featuredPhotoUris } = content;
  const layout = ROW_LAYOUTS[featuredPhotoUris.length - 1] ?? [];
  const rows = groupBySize(
    featuredPhotoUris,
    () => 1,
    (rowIndex) => layout[rowIndex] ?? 1,
  );
  const staggerWidth = featuredPhotoUris.length === 2 ? STAGGER_WIDTH : 0;
  return (
    <PageFrame content={content} title={t('memoir.sections.moments')} background="diaryTint" accent="diary">
      {rows.length === 0 && <WrittenMoments content={content} />}
      {rows.map((row, rowIndex) => (
        <ArtBox
          key={rowIndex}
          style={{
            flex: row.length === 1 ? 1.5 : 1,
            flexDirection: 'row',
            gap: 10,
            [rowIndex === 0 ? 'marginRight' : 'marginLeft']: staggerWidth,
          }}
        >
          {row.map((photoUri, index) => (
            <Print key={index} content={content} photoUri={photoUri} isSmall={row.length > 1} />
          ))}
        </ArtBox>
      ))}
    </PageFrame>
  );
}
