import Coins from 'lucide-react-native/icons/coins';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePlatform } from '../../platform/PlatformContext';
import { ListRow, RowGroup, Sheet, useShowDialog } from '../../ui';
import { joinDetails, useSettings } from '../common';
import { useUpdateSettings } from './useUpdateSettings';

const EXAMPLE_AMOUNT_CENTS = 10_000;

export function CurrencyRow(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { device } = usePlatform();
  const { currency } = useSettings();
  const updateSettings = useUpdateSettings();
  const showDialog = useShowDialog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names: Record<string, string> = t('settings.currency.names', { returnObjects: true });
  const codes = [...new Set([currency, device.getLocale().currency, ...Object.keys(names)])];

  async function changeCurrency(code: string): Promise<void> {
    setIsSheetOpen(false);
    if (code === currency) return;
    const choice = await showDialog({
      title: t('settings.currency.confirmTitle', { currency: code }),
      message: t('settings.currency.confirmMessage', {
        before: formatter.formatMoney(EXAMPLE_AMOUNT_CENTS),
        after: new Formatter({ ...formatter.options, currency: code }).formatMoney(EXAMPLE_AMOUNT_CENTS),
      }),
      choices: [{ value: 'change', label: t('settings.currency.confirm') }],
    });
    if (choice) updateSettings({ currency: code });
  }

  return (
    <>
      <ListRow
        tile={{ icon: Coins, tone: 'expenses' }}
        title={t('settings.currency.title')}
        subtitle={joinDetails(currency, names[currency])}
        showsChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.currency.title')} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {codes.map((code) => (
              <ListRow
                key={code}
                isChecked={code === currency}
                title={joinDetails(code, names[code])}
                onPress={() => changeCurrency(code)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
