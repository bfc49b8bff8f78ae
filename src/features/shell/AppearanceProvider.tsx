import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import type { Settings } from '../../domain/schemas';
import { createI18n } from '../../i18n/createI18n';
import { resolveLocale } from '../../i18n/locale';
import { usePlatform } from '../../platform/PlatformContext';
import { ThemeProvider } from '../../ui';

type AppearanceProviderProps = Partial<Pick<Settings, 'language' | 'theme'>> & { children: ReactNode };

/** Provides the language and the theme. Without settings, as on an error screen, they follow the device. */
export function AppearanceProvider({
  language = 'system',
  theme = 'system',
  children,
}: AppearanceProviderProps): ReactElement {
  const { device } = usePlatform();
  const { useFontScale } = device;
  const fontScale = useFontScale();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const resolvedLanguage = resolveLocale(language, device.getLocale().languageTag).language;
  const i18n = useMemo(() => createI18n(resolvedLanguage), [resolvedLanguage]);

  useEffect(() => device.setColorScheme(theme), [device, theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider colorScheme={colorScheme} fontScale={fontScale}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
