import Phone from 'lucide-react-native/icons/phone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toDialableNumber } from '../../domain/phoneNumber';
import type { Pet } from '../../domain/schemas';
import { usePlatform } from '../../platform/PlatformContext';
import { DetailRow, ListRow, RowGroup, Section, useToast } from '../../ui';

function VetPhoneRow({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { showToast } = useToast();
  const number = toDialableNumber(phone);
  if (number === null) return <DetailRow label={t('pets.identity.vetPhone')} value={phone} />;
  return (
    <ListRow
      tile={{ icon: Phone, tone: 'health' }}
      title={t('pets.identity.call', { phone })}
      subtitle={t('pets.identity.vetPhone')}
      onPress={() =>
        device
          .dialPhoneNumber(number)
          .catch(() => showToast({ type: 'error', message: t('pets.identity.callFailed', { phone }) }))
      }
    />
  );
}

export function IdentitySection({ pet, onEdit }: { pet: Pet; onEdit(): void }): ReactElement {
  const { t } = useTranslation();
  const { microchipNumber, allergies, vetName, vetPhone } = pet;
  const isEmpty = !microchipNumber && !allergies && !vetName && !vetPhone;
  return (
    <Section title={t('pets.identity.title')}>
      <RowGroup>
        {isEmpty && (
          <ListRow
            tile={{ icon: Stethoscope, tone: 'health' }}
            title={t('pets.identity.emptyTitle')}
            subtitle={t('pets.identity.emptySubtitle')}
            showsChevron
            onPress={onEdit}
          />
        )}
        {microchipNumber && <DetailRow label={t('pets.identity.microchipNumber')} value={microchipNumber} />}
        {allergies && <DetailRow label={t('pets.identity.allergies')} value={allergies} />}
        {vetName && <DetailRow label={t('pets.identity.vetName')} value={vetName} />}
        {vetPhone && <VetPhoneRow phone={vetPhone} />}
      </RowGroup>
    </Section>
  );
}
