import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';

import { FONT_ASSETS } from '../../ui';

/** Loads the fonts, then hides the splash screen. Returns whether text can be rendered. */
export function useSplashUntilFontsLoad(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // The system font is better than no app when a font file fails to load.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
