import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { SCREEN_MARGIN } from './tokens';

const CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 24 };
// FlashList anchors the first visible row by default, which would hide a record added above it.
const NO_ANCHORING = { disabled: true };

/** A virtualized list with the screen margins. */
export function List<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHORING}
      onEndReachedThreshold={1}
      {...props}
    />
  );
}
