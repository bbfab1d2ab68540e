import { createInstance, type i18n as I18n } from 'i18next';

import type { Preferences } from '../domain/preferences';
import { RESOURCES } from '../locales/resources';
import type { ReadableStore } from '../utils/store';

/**
 * Creates an i18next instance that follows the language preference. Hermes has no Intl.PluralRules,
 * so i18next uses its built-in one/other rule, which fits English, German and Spanish.
 */
export function createI18n(preferences: ReadableStore<Preferences>): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: RESOURCES,
    lng: preferences.getState().language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders no HTML.
    interpolation: { escapeValue: false },
  });
  preferences.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  return i18n;
}
