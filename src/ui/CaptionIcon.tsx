import type { ReactElement } from 'react';

import { Icon, type IconComponent } from './Icon';
import { Column } from './layout';
import { useTextStyle } from './Text';
import type { ColorName } from './tokens';

/** An icon centred on the first line of the caption beside it, at any text size. */
export function CaptionIcon({ icon, color }: { icon: IconComponent; color: ColorName }): ReactElement {
  const { lineHeight } = useTextStyle({ variant: 'caption' });
  return (
    <Column justify="center" style={{ height: lineHeight }}>
      <Icon icon={icon} color={color} size={17} />
    </Column>
  );
}
