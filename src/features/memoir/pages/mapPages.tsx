import type { TFunction } from 'i18next';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { SceneIllustration } from '../../../ui';
import { ArtBox, ArtText, joinDetails } from '../../common';
import type { MemoirContent } from '../memoirContent';
import { FootprintMap } from './FootprintMap';
import { CONTENT_HEIGHT, IllustratedNote, PageFrame } from './PageFrame';
import { measureTagsHeight, paginateTags, type Tag, TagList, TagPageFiller } from './tags';

const FIRST_PAGE_TAG_HEIGHT = 111;
/** The summary line and the gaps around the map. */
const SUMMARY_HEIGHT = 44;
const MAX_PLACE_TAG_COUNT = 6;

/** A year in one city lists its places instead, favourites first. */
function listTags({ cityNames, checkIns }: MemoirContent): Tag[] {
  if (cityNames.length > 1) return cityNames.map((label) => ({ label, icon: MapPin, tone: 'map' }));
  const favoriteNames = new Set(
    checkIns.filter((checkIn) => checkIn.favorite).map((checkIn) => checkIn.placeName),
  );
  const placeNames = new Set([...favoriteNames, ...checkIns.map((checkIn) => checkIn.placeName)]);
  return [...placeNames]
    .slice(0, MAX_PLACE_TAG_COUNT)
    .map((label) =>
      favoriteNames.has(label) ? { label, icon: Heart, tone: 'diary' } : { label, icon: MapPin, tone: 'map' },
    );
}

export function createMapPages(content: MemoirContent, t: TFunction): ReactElement[] {
  const { pet, checkIns, cityNames, visitedPlaces } = content;
  const frameProps = {
    content,
    title: t('memoir.sections.map'),
    background: 'mapTint',
    accent: 'map',
  } as const;
  if (checkIns.length === 0) {
    return [
      <PageFrame key="empty" {...frameProps}>
        <IllustratedNote
          illustration={<SceneIllustration scene="beach" species={pet.species} />}
          message={t('memoir.map.empty')}
        />
      </PageFrame>,
    ];
  }

  const places = visitedPlaces.flatMap(({ name, coordinates }) => (coordinates ? { name, coordinates } : []));
  const summary = joinDetails(
    cityNames.length > 0 && t('memoir.map.cities', { count: cityNames.length }),
    t('memoir.map.checkIns', { count: checkIns.length }),
  );
  const renderMap = (height: number): ReactElement =>
    places.length > 0 ? (
      <FootprintMap places={places} height={height} />
    ) : (
      <ArtBox style={{ height, borderRadius: 18, overflow: 'hidden' }}>
        <SceneIllustration scene="mountain" species={pet.species} />
      </ArtBox>
    );

  return paginateTags(listTags(content), FIRST_PAGE_TAG_HEIGHT).map((tags, index) => (
    <PageFrame key={index} {...frameProps}>
      {index === 0 && renderMap(CONTENT_HEIGHT - SUMMARY_HEIGHT - measureTagsHeight(tags))}
      {index === 0 && (
        <ArtText font="display" size={15.5} color="map">
          {summary}
        </ArtText>
      )}
      <TagList tags={tags} />
      {index > 0 && <TagPageFiller tags={tags} illustration={<SceneIllustration scene="mountain" />} />}
    </PageFrame>
  ));
}
