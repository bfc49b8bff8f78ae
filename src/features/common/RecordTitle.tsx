import type { ReactElement } from 'react';

import { Text, useTheme } from '../../ui';

const MAX_LARGE_TITLE_LENGTH = 30;

/** The heading of a detail screen. It is smaller when the owner's text would otherwise fill the screen. */
export function RecordTitle({ title }: { title: string }): ReactElement {
  const { isLargeText } = useTheme();
  const isCompact = isLargeText || title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <Text role="heading" variant={isCompact ? 'heading' : 'largeTitle'} maxScale={1.6}>
      {title}
    </Text>
  );
}
