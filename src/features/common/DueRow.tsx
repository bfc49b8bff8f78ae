import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Pet } from '../../domain/schemas';
import { type ColorName, Column, Text, Touchable, useTheme } from '../../ui';
import { PetAvatar } from './PetAvatar';

interface DueRowProps {
  pet: Pet;
  title: string;
  status: string;
  statusColor: ColorName;
  note?: string;
  /** The button that completes the task. */
  action: ReactNode;
  onPress(): void;
}

/** A row for a `RowGroup`: one task of any pet, which can be completed in place. */
export function DueRow({
  pet,
  title,
  status,
  statusColor,
  note,
  action,
  onPress,
}: DueRowProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Column gap={12} style={[styles.container, !isLargeText && styles.sideBySide]}>
      <Touchable onPress={onPress} style={[styles.summary, !isLargeText && { flex: 1 }]}>
        {!isLargeText && <PetAvatar pet={pet} size={40} />}
        <Column fill gap={1}>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {pet.name}
          </Text>
          <Text strong numberOfLines={isLargeText ? 4 : 2}>
            {title}
          </Text>
          <Text variant="caption" strong color={statusColor}>
            {status}
          </Text>
          {note !== undefined && (
            <Text variant="caption" color="textMuted">
              {note}
            </Text>
          )}
        </Column>
      </Touchable>
      {action}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 16, paddingVertical: 12 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
