import { useTranslation } from 'react-i18next';

import type { Language } from '../../domain/schemas';

/** The language on screen, which also names cities and map labels. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
