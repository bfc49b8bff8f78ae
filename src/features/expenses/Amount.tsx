import type { ReactElement } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { Text } from '../../ui';

/** The trailing value of a row. Its scale is limited, because a number cannot wrap. */
export function Amount({ amountCents }: { amountCents: number }): ReactElement {
  const formatter = useFormatter();
  return (
    <Text strong maxScale={1.7}>
      {formatter.formatMoney(amountCents)}
    </Text>
  );
}
