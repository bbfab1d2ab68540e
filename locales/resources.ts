import en from './en/translation.json';

export const RESOURCES = { en: { translation: en } };

// An unknown translation key is a type error.
declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof RESOURCES)['en'];
  }
}
