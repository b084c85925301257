import { isCurrencyCode } from '@tallyroll/common/currencies';
import { type Language, LANGUAGES } from '@tallyroll/common/languages';
import { getCalendars, getLocales } from 'expo-localization';

import { createFormatter, type Formatter } from './createFormatter';

/** The region and usual currency of each language, for a device that reports none. */
const DEFAULTS_BY_LANGUAGE: Record<Language, { locale: string; currency: string }> = {
  en: { locale: 'en-US', currency: 'USD' },
  uk: { locale: 'uk-UA', currency: 'UAH' },
  ru: { locale: 'ru-RU', currency: 'RUB' },
  es: { locale: 'es-ES', currency: 'EUR' },
  pt: { locale: 'pt-BR', currency: 'BRL' },
  de: { locale: 'de-DE', currency: 'EUR' },
  fr: { locale: 'fr-FR', currency: 'EUR' },
  it: { locale: 'it-IT', currency: 'EUR' },
};

const formatterByLanguage = new Map<Language, Formatter>();

/** Returns the first of the device's languages that the app supports, or English. */
export function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

export function getDeviceCurrency(): string {
  const { currencyCode } = getLocales()[0];
  return currencyCode && isCurrencyCode(currencyCode)
    ? currencyCode
    : DEFAULTS_BY_LANGUAGE[getDeviceLanguage()].currency;
}

/** Returns the formatter of `language`, in the device's region when the device uses that language. */
export function getDeviceFormatter(language: Language): Formatter {
  if (!formatterByLanguage.has(language)) {
    const deviceLocale = getLocales().find(({ languageCode }) => languageCode === language);
    formatterByLanguage.set(
      language,
      createFormatter(deviceLocale?.languageTag ?? DEFAULTS_BY_LANGUAGE[language].locale),
    );
  }
  return formatterByLanguage.get(language)!;
}

/** Returns the first day of the device's week, from 0 for Sunday. */
export function getFirstWeekday(): number {
  // expo-localization counts from 1 for Sunday.
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? firstWeekday - 1 : 1;
}
