import { LANGUAGES } from '@tallyroll/common/languages';
import { describe, expect, test } from 'vitest';

import { MESSAGES } from './i18n';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (text) => [...new Set(text.match(/{{.+?}}|<\/?\w+>/g))].sort();
const englishMessages = new Map(flattenMessages(MESSAGES.en));

describe.each(LANGUAGES)('%s', (language) => {
  const messages = flattenMessages(MESSAGES[language]);

  test('has every key in every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : [key],
    );

    expect(messages.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the placeholders of the English text', () => {
    const mismatches = messages.filter(([key, text]) => {
      const expected = listPlaceholders(
        englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '',
      );
      // Where "one" means exactly 1, a sentence may leave the number out. In Ukrainian and Russian it also means 21.
      const isCountOptional = key.endsWith('_one') && language !== 'uk' && language !== 'ru';
      const removeOptional = (placeholders) =>
        placeholders.filter((name) => !(isCountOptional && name.startsWith('{{count')));
      return removeOptional(listPlaceholders(text)).join() !== removeOptional(expected).join();
    });

    expect(mismatches).toEqual([]);
  });

  test('has no empty text', () => {
    expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
