import type { Language, Settings } from '../domain/schemas';

export interface AppLocale {
  /** Selects the catalog. */
  language: Language;
  /** BCP 47 tag for dates and numbers. */
  languageTag: string;
}

const DEFAULT_LANGUAGE_TAGS: Record<Language, string> = { en: 'en-GB', 'zh-Hans': 'zh-Hans-CN' };

/** Formats follow the device while it uses the app's language, so a sentence never mixes two languages. */
export function resolveLocale(preference: Settings['language'], deviceLanguageTag: string): AppLocale {
  const deviceLanguageCode = deviceLanguageTag.split('-')[0];
  const deviceLanguage = deviceLanguageCode === 'zh' ? 'zh-Hans' : 'en';
  const language = preference === 'system' ? deviceLanguage : preference;
  const isDeviceLanguage = language.split('-')[0] === deviceLanguageCode;
  return { language, languageTag: isDeviceLanguage ? deviceLanguageTag : DEFAULT_LANGUAGE_TAGS[language] };
}
