/** ISO 639-1 codes of the supported languages. `pt` is Brazilian Portuguese. */
export const LANGUAGES = ['en', 'uk', 'ru', 'es', 'pt', 'de', 'fr', 'it'] as const;

export type Language = (typeof LANGUAGES)[number];
