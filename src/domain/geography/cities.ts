import { normalizeCityName } from '../cityKey';
import type { Language } from '../schemas';
import type { Coordinates } from './coordinates';
import { foldCityName } from './foldCityName';

export type CityRow = [name: string, regionIndex: number, lat: number, lng: number, chineseName?: string];

/** The content of the `cities` asset. Rows are ordered by descending population. */
export interface CityTable {
  regions: [name: string, chineseName: string][];
  rows: CityRow[];
}

export interface BundledCity {
  name: string;
  region: string;
  coordinates: Coordinates;
}

export interface CityIndex extends CityTable {
  /** Parallel to `rows`. */
  foldedNames: string[];
}

const HAN_CHARACTER = /[\u4e00-\u9fff]/;

export const EMPTY_CITY_INDEX: CityIndex = { regions: [], rows: [], foldedNames: [] };

export function parseCityIndex(json: string): CityIndex {
  const table = JSON.parse(json) as CityTable;
  // Unicode normalization is a call into the operating system on Hermes, so all names share one call.
  const foldedNames = foldCityName(table.rows.map(([name]) => name).join('\n')).split('\n');
  return { ...table, foldedNames };
}

function toBundledCity({ regions }: CityIndex, row: CityRow, isChinese: boolean): BundledCity {
  const [name, regionIndex, lat, lng, chineseName = name] = row;
  const [region, chineseRegion] = regions[regionIndex]!;
  const coordinates = { lat, lng };
  return isChinese
    ? { name: chineseName, region: chineseRegion, coordinates }
    : { name, region, coordinates };
}

/**
 * Returns up to `maxCount` cities whose name in either language starts with `text`: complete matches first,
 * then the most populous. Names are Chinese when `language` or `text` is.
 */
export function searchCities(
  index: CityIndex,
  text: string,
  language: Language,
  maxCount: number,
): BundledCity[] {
  const term = foldCityName(normalizeCityName(text));
  if (term === '') return [];
  const isChineseTerm = HAN_CHARACTER.test(term);
  const completeMatches: CityRow[] = [];
  const prefixMatches: CityRow[] = [];
  index.rows.forEach((row, rowIndex) => {
    const name = isChineseTerm ? row[4] : index.foldedNames[rowIndex];
    if (name === term) completeMatches.push(row);
    else if (name?.startsWith(term)) prefixMatches.push(row);
  });
  return [...completeMatches, ...prefixMatches]
    .slice(0, maxCount)
    .map((row) => toBundledCity(index, row, isChineseTerm || language === 'zh-Hans'));
}

/** A position further than this from every city centre has no nearest city. About 30 km. */
const MAX_CITY_DISTANCE_DEGREES = 0.27;

/** Returns the city whose centre is nearest to `position`, or null in the countryside and at sea. */
export function findNearestCity(
  index: CityIndex,
  position: Coordinates,
  language: Language,
): BundledCity | null {
  const longitudeScale = Math.cos((position.lat * Math.PI) / 180);
  let nearestRow: CityRow | null = null;
  let nearestDistance = MAX_CITY_DISTANCE_DEGREES;
  for (const row of index.rows) {
    const distance = Math.hypot(row[2] - position.lat, (row[3] - position.lng) * longitudeScale);
    if (distance < nearestDistance) [nearestRow, nearestDistance] = [row, distance];
  }
  return nearestRow && toBundledCity(index, nearestRow, language === 'zh-Hans');
}
