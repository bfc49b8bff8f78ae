import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../i18n/FormatterContext';
import { Column, Icon, IconButton, Row, screenStyles, Text, Touchable, useTheme } from '../../ui';
import { describePet, PetAvatar, useCurrentPet, useOpenPetSwitcher } from '../common';

/** Longer names use the smaller type size. */
const MAX_LARGE_NAME_LENGTH = 8;

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const pet = useCurrentPet();
  const openPetSwitcher = useOpenPetSwitcher();
  const isCompact = isLargeText || pet.name.length > MAX_LARGE_NAME_LENGTH;
  return (
    <Row gap={8} style={screenStyles.header}>
      <Touchable
        aria-label={t('home.profile', { name: pet.name })}
        onPress={() => router.push({ pathname: '/pets/profile', params: { id: pet.id } })}
      >
        <PetAvatar pet={pet} size={isLargeText ? 44 : 64} />
      </Touchable>
      <Column fill style={{ paddingLeft: 4 }}>
        <Touchable
          aria-label={t('common.switchPet', { name: pet.name })}
          onPress={openPetSwitcher}
          style={{ justifyContent: isLargeText ? 'center' : 'flex-end' }}
        >
          <Row gap={4}>
            <Text
              variant={isCompact ? 'heading' : 'largeTitle'}
              numberOfLines={isLargeText ? 1 : 2}
              maxScale={1.1}
              style={{ minWidth: 0 }}
            >
              {pet.name}
            </Text>
            <Icon icon={ChevronDown} size={18} />
          </Row>
        </Touchable>
        {!isLargeText && (
          <Text variant="caption" color="textMuted" numberOfLines={1} maxScale={1.2}>
            {describePet(pet, formatter)}
          </Text>
        )}
      </Column>
      <IconButton
        icon={Search}
        label={t('home.search')}
        onPress={() => router.push({ pathname: '/timeline', params: { focus: 'search' } })}
      />
      <IconButton icon={Settings} label={t('home.settings')} onPress={() => router.push('/settings')} />
    </Row>
  );
}
