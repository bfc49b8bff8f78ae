import { router } from 'expo-router';
import Flower from 'lucide-react-native/icons/flower-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pet } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import { ListRow, RowGroup, Section, useToast } from '../../ui';
import { useWrite } from '../common';

export function RemembranceSection({
  pet: { id, name, archivedOn, archiveReason },
}: {
  pet: Pet;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const write = useWrite();
  const { showToast } = useToast();

  async function unarchivePet(): Promise<void> {
    const outcome = await write((writer) =>
      writer.update('pets', id, { archivedOn: null, archiveReason: null }),
    );
    if (outcome) showToast({ message: t('pets.archive.undone', { name }) });
  }

  return (
    <Section title={t('pets.archive.title')}>
      <RowGroup>
        <ListRow
          tile={{ icon: Flower, tone: 'neutral' }}
          title={archiveReason ? t(`pets.archive.reasons.${archiveReason}`) : t('pets.archive.entry')}
          subtitle={archivedOn ? formatter.formatDate(archivedOn) : t('pets.archive.entrySubtitle')}
          showsChevron
          onPress={() => router.push({ pathname: '/pets/archive/edit', params: { id } })}
        />
        {archivedOn && (
          <ListRow
            tile={{ icon: Undo, tone: 'neutral' }}
            title={t('pets.archive.undo', { name })}
            onPress={unarchivePet}
          />
        )}
      </RowGroup>
    </Section>
  );
}
