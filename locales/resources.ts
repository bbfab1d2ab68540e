import de from './de/translation.json';
import en from './en/translation.json';
import es from './es/translation.json';

export const RESOURCES = {
  en: { translation: en },
  de: { translation: de },
  es: { translation: es },
};

// An unknown translation key is a type error.
declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof RESOURCES)['en'];
  }
}
