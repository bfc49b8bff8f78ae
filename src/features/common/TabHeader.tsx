import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createRequiredContext } from '../../platform/createRequiredContext';
import {
  type Action,
  Column,
  IconButton,
  type IconComponent,
  Row,
  screenStyles,
  Text,
  Touchable,
} from '../../ui';
import { useCurrentPet, usePets } from './contexts';
import { PetAvatar } from './PetAvatar';

/** The tabs layout provides the function that opens the pet switcher. */
export const [PetSwitcherContext, useOpenPetSwitcher] =
  createRequiredContext<() => void>('PetSwitcherContext');

interface TabHeaderProps {
  title: string;
  addAction: Action;
  secondaryAction?: Action & { icon: IconComponent };
}

/** A tab's large title, the current pet, which opens the switcher, and the tab's Add button. */
export function TabHeader({ title, addAction, secondaryAction }: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const pet = useCurrentPet();
  const openPetSwitcher = useOpenPetSwitcher();
  // Two pets of one species share a drawing, and often look alike in a small photo.
  const isPortraitAmbiguous = usePets().some(({ id, species }) => id !== pet.id && species === pet.species);
  return (
    <Row gap={8} style={[screenStyles.header, { pointerEvents: 'box-none' }]}>
      <Column style={[styles.titles, isPortraitAmbiguous && styles.twoLineTitles]}>
        <Text role="heading" variant="largeTitle" numberOfLines={1} maxScale={1.1}>
          {title}
        </Text>
        {isPortraitAmbiguous && (
          <Text variant="caption" strong color="textMuted" numberOfLines={1} maxScale={1.1}>
            {pet.name}
          </Text>
        )}
      </Column>
      <Touchable
        aria-label={t('common.switchPet', { name: pet.name })}
        onPress={openPetSwitcher}
        style={{ padding: 2 }}
      >
        <PetAvatar pet={pet} size={40} />
      </Touchable>
      {secondaryAction && <IconButton {...secondaryAction} />}
      <IconButton variant="primary" icon={Plus} {...addAction} />
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1, marginRight: 'auto' },
  // Extends into the header's padding, because the map's panel relies on the header's height.
  twoLineTitles: { marginTop: -8, marginBottom: -4 },
});
