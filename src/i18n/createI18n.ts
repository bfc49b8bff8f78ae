import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/schemas';
import * as en from './en';
import * as zhHans from './zh-Hans';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, 'zh-Hans': { translation: zhHans } },
    initAsync: false,
    // An empty message, such as the Chinese sentence separator, would otherwise fall back to English.
    returnEmptyString: true,
    // React Native renders text as text. Code that builds HTML escapes each translated string itself.
    interpolation: { escapeValue: false },
  });
  return instance;
}
