import { createInstance } from 'i18next';

import en from './en.json';
import es from './es.json';

// Phones set to Catalan, Basque or Galician get Spanish, not English.
const APP_LANGUAGE_BY_PHONE_LANGUAGE = { es: 'es', ca: 'es', eu: 'es', gl: 'es', en: 'en' };

/** Returns the app language for the phone's `locales`, which are in order of preference. */
export function selectLanguage(locales) {
  const languages = locales.map(({ languageCode }) => APP_LANGUAGE_BY_PHONE_LANGUAGE[languageCode]);
  return languages.find(Boolean) ?? 'en';
}

export function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React Native renders strings as text. The print templates do their own escaping.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
