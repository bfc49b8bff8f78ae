import { foldForSearch } from '../text';

const SPACES_AND_PUNCTUATION = /[ .'‘’ʻ`-]/g;

/** Drops what people omit when they type a city: `Xi’an`, `Xi'an` and `xian` fold alike. Keeps line breaks. */
export function foldCityName(name: string): string {
  return foldForSearch(name).replace(SPACES_AND_PUNCTUATION, '');
}
