import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Overlay, Row, Screen, screenStyles, Text } from '../../../ui';

interface MapOverlayProps {
  title: string;
  subtitle: string;
  footer?: ReactNode;
  onClose(): void;
  /** A `StyledMap`, and anything drawn over it. */
  children: ReactNode;
}

/** The frame of a full-screen map, open while it is mounted. */
export function MapOverlay({ title, subtitle, footer, onClose, children }: MapOverlayProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <Row gap={12} style={screenStyles.header}>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      <Column fill>
        <Text role="heading" variant="bodyLarge" strong numberOfLines={1} maxScale={1.3}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" maxScale={1.3}>
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <Screen scrolls={false} header={header} footer={footer}>
        <Column fill>{children}</Column>
      </Screen>
    </Overlay>
  );
}
