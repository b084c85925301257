// Hermes has no Intl.PluralRules, without which Ukrainian and Russian plurals are wrong.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { pt } from './locales/pt';
import { ru } from './locales/ru';
import { uk } from './locales/uk';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const MESSAGES = { en, uk, ru, es, pt, de, fr, it };

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    Object.entries(MESSAGES).map(([language, translation]) => [language, { translation }]),
  ),
  // React Native renders text as text, so values need no HTML escaping.
  interpolation: { escapeValue: false },
});
