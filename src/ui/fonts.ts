import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';

/** The map for expo-font's `useFonts`. */
export const FONT_ASSETS = { Figtree_400Regular, Figtree_600SemiBold, Fraunces_600SemiBold };
