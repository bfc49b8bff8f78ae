import type { ValidationCode } from '../validation';
import type { Coordinates } from './coordinates';

export type CoordinatesParseResult = { coordinates: Coordinates | null } | { error: ValidationCode };

interface Angle {
  degrees: number;
  /** Set when a hemisphere letter says which coordinate this is. */
  axis: 'lat' | 'lng' | null;
}

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Decimal degrees, or degrees with minutes and optional seconds. */
const MAGNITUDE = String.raw`([+-])?(${NUMBER}) ?(?:° ?(?:(${NUMBER}) ?' ?(?:(${NUMBER}) ?")?)?)?`;
const ANGLE = new RegExp(String.raw`^([NSEW])? ?${MAGNITUDE} ?([NSEW])?$`);
/** The ways to split a pair, tried in order: at a separator, after a hemisphere, before one, at a space. */
const PAIR_PATTERNS = [
  /^(.+?)[,;/](.+)$/,
  /^([^NSEW]+[NSEW])(.+)$/,
  /^([NSEW][^NSEW]+)(.+)$/,
  /^(\S+) (\S+)$/,
];
/** The position in a `geo:` URI or in a Google Maps or Apple Maps link. */
const LINK_POSITION = /(?:^geo:|@|[?&](?:q|ll|query|coordinate)=)(-?\d+\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)/i;
const CHINESE_SYMBOLS: Record<string, string> = {
  北纬: 'N',
  南纬: 'S',
  东经: 'E',
  西经: 'W',
  度: '°',
  分: "'",
  秒: '"',
  '。': '.',
  '、': ',',
};
const CHINESE_SYMBOL = new RegExp(Object.keys(CHINESE_SYMBOLS).join('|'), 'g');

function normalizeSymbols(text: string): string {
  return text
    .replaceAll('º', '°')
    .normalize('NFKC')
    .toUpperCase()
    .replace(CHINESE_SYMBOL, (symbol) => CHINESE_SYMBOLS[symbol]!)
    .replace(/[−–—]/g, '-')
    .replace(/[′’‘]/g, "'")
    .replace(/''|[”“]/g, '"')
    .replace(/[()[\]\s]+/g, ' ')
    .trim();
}

/** Text with no decimal point and two commas between digits, such as `48,85 2,35`, has decimal commas. */
function normalizeDecimalCommas(text: string): string {
  const hasDecimalCommas = !text.includes('.') && text.match(/\d,\d/g)?.length === 2;
  return hasDecimalCommas ? text.replace(/(\d),(?=\d)/g, '$1.') : text;
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE.exec(text.trim());
  if (match === null) return null;
  const [, prefix, sign, degrees, minutes = '0', seconds = '0', suffix] = match;
  const hemisphere = prefix ?? suffix;
  if ((prefix && suffix) || (sign && hemisphere) || Number(minutes) >= 60 || Number(seconds) >= 60)
    return null;

  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (hemisphere === undefined) return { degrees: sign === '-' ? -magnitude : magnitude, axis: null };
  return {
    degrees: 'SW'.includes(hemisphere) ? -magnitude : magnitude,
    axis: 'NS'.includes(hemisphere) ? 'lat' : 'lng',
  };
}

function parsePair(text: string): Coordinates | null {
  for (const pattern of PAIR_PATTERNS) {
    const [first, second] = pattern.exec(text)?.slice(1).map(parseAngle) ?? [];
    if (!first || !second || (first.axis !== null && first.axis === second.axis)) continue;
    const isLongitudeFirst = first.axis === 'lng' || second.axis === 'lat';
    return isLongitudeFirst
      ? { lat: second.degrees, lng: first.degrees }
      : { lat: first.degrees, lng: second.degrees };
  }
  return null;
}

/** Longer than any position or map link. */
const MAX_TEXT_LENGTH = 1_000;

/**
 * Reads a position as people type or paste it. Latitude comes first unless hemispheres say otherwise.
 * Blank text gives null coordinates.
 */
export function parseCoordinates(text: string): CoordinatesParseResult {
  if (text.length > MAX_TEXT_LENGTH) return { error: 'invalidCoordinates' };
  const linkPosition = LINK_POSITION.exec(text.trim())?.slice(1).join(',');
  const normalizedText = normalizeDecimalCommas(normalizeSymbols(linkPosition ?? text));
  if (normalizedText === '') return { coordinates: null };

  const coordinates = parsePair(normalizedText);
  // `30,25` is more likely one number with a decimal comma than a pair of whole degrees.
  if (/^-?\d+,\d+$/.test(normalizedText) || (coordinates === null && parseAngle(normalizedText) !== null))
    return { error: 'incompleteCoordinates' };
  if (coordinates === null) return { error: 'invalidCoordinates' };
  if (Math.abs(coordinates.lat) > 90) return { error: 'latitudeOutOfRange' };
  if (Math.abs(coordinates.lng) > 180) return { error: 'longitudeOutOfRange' };
  return { coordinates };
}
