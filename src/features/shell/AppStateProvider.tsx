import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../data/hooks';
import { petsQuery } from '../../data/repositories/pets';
import { preferencesQuery } from '../../data/repositories/settings';
import { Formatter } from '../../i18n/formatter';
import { FormatterContext } from '../../i18n/FormatterContext';
import { resolveLocale } from '../../i18n/locale';
import { usePlatform } from '../../platform/PlatformContext';
import { CurrentDateContext, DeviceStateContext, PetsContext, SettingsContext, useSettings } from '../common';
import { AppearanceProvider } from './AppearanceProvider';
import { FailureScreen } from './FailureScreen';
import { useClockDate } from './useClockDate';

function DateAndFormatProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { language, currency, weightUnit } = useSettings();
  const today = useClockDate();
  const { languageTag } = resolveLocale(language, device.getLocale().languageTag);
  const formatter = useMemo(
    () => new Formatter({ t, languageTag, today, currency, weightUnit }),
    [t, languageTag, today, currency, weightUnit],
  );
  return (
    <CurrentDateContext value={today}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </CurrentDateContext>
  );
}

/** Loads what every screen needs: the settings, the pets and today's date. */
export function AppStateProvider({ children }: { children: ReactNode }): ReactElement | null {
  const preferences = useLiveQuery(preferencesQuery, null);
  const pets = useLiveQuery(petsQuery, null);

  if (!preferences.data || !pets.data) {
    const failedQueries = [preferences, pets].filter((query) => query.isError);
    if (failedQueries.length === 0) return null;
    return <FailureScreen failure="open" onRetry={() => failedQueries.forEach((query) => query.retry())} />;
  }
  const { settings, deviceState } = preferences.data;
  return (
    <SettingsContext value={settings}>
      <DeviceStateContext value={deviceState}>
        <PetsContext value={pets.data}>
          <AppearanceProvider language={settings.language} theme={settings.theme}>
            <DateAndFormatProvider>{children}</DateAndFormatProvider>
          </AppearanceProvider>
        </PetsContext>
      </DeviceStateContext>
    </SettingsContext>
  );
}
