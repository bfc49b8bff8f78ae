import type { ReactElement } from 'react';

import { foldForSearch, normalizeName } from '../../../domain/text';
import { Chip, Row } from '../../../ui';

const MAX_SUGGESTION_COUNT = 4;

interface SuggestionsProps {
  /** In order of preference. */
  candidates: string[];
  text: string;
  onSelect(text: string): void;
}

/** The last row of a text field's cell: the earlier entries that contain the typed `text`. */
export function Suggestions({ candidates, text, onSelect }: SuggestionsProps): ReactElement | null {
  const keys = candidates.map(normalizeName);
  const searchText = foldForSearch(text.trim());
  const suggestions = candidates
    .filter((candidate, index) => keys.indexOf(normalizeName(candidate)) === index)
    .filter((candidate) => candidate !== text && foldForSearch(candidate).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <Row wrap gap={8} style={{ paddingHorizontal: 16, paddingBottom: 12 }}>
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </Row>
  );
}
