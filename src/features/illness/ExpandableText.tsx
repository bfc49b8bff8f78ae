import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text, Touchable } from '../../ui';

const EXCERPT_LENGTH = 280;

/** Returns `text`, or its beginning and an ellipsis when it is long. */
export function createExcerpt(text: string): string {
  const codePoints = Array.from(text);
  return codePoints.length > EXCERPT_LENGTH
    ? `${codePoints.slice(0, EXCERPT_LENGTH).join('').trimEnd()}…`
    : text;
}

/** The owner's text. A long one starts as an excerpt, so that it does not push the timeline out of reach. */
export function ExpandableText({ text, strong }: { text: string; strong?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = createExcerpt(text);
  return (
    <Column>
      <Text selectable strong={strong}>
        {isExpanded ? text : excerpt}
      </Text>
      {excerpt !== text && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={{ alignSelf: 'flex-start', justifyContent: 'center' }}
        >
          <Text variant="label" strong color="primary">
            {t(isExpanded ? 'illness.showLess' : 'illness.showMore')}
          </Text>
        </Touchable>
      )}
    </Column>
  );
}
