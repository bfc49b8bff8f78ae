import { type ReactElement, type ReactNode, useMemo } from 'react';

import { createRequiredContext } from '../platform/createRequiredContext';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './tokens';

const LARGE_TEXT_SCALE = 1.3;

interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
  fontScale: number;
  /** True when side-by-side layouts should stack. */
  isLargeText: boolean;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

type ThemeProviderProps = Pick<Theme, 'colorScheme' | 'fontScale'> & { children: ReactNode };

/** A nested provider fixes the look of an exported image, whatever the device's settings. */
export function ThemeProvider({ colorScheme, fontScale, children }: ThemeProviderProps): ReactElement {
  const theme = useMemo(
    () => ({
      colorScheme,
      colors: colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS,
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_SCALE,
    }),
    [colorScheme, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
