import { useTheme } from '../../ui';
import { DETAIL_SEPARATOR } from './describePet';

/**
 * Returns a function that adapts the result of `joinDetails` to the text size. With large text, each part takes
 * its own line, because wrapping would split a date or leave a separator at the edge of a line.
 */
export function useDetailsLayout(): (details: string) => string {
  const { isLargeText } = useTheme();
  return (details) => (isLargeText ? details.replaceAll(DETAIL_SEPARATOR, '\n') : details);
}
