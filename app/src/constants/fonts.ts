import type { Language } from '@tallyroll/common/languages';

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

/** Android cannot choose a weight within a loaded family, so each weight is a family of its own. */
export const FONT_ASSETS = {
  'Outfit-regular': require('@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf'),
  'Outfit-medium': require('@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf'),
  'Outfit-semibold': require('@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf'),
  'Outfit-bold': require('@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf'),
  'Onest-regular': require('@expo-google-fonts/onest/400Regular/Onest_400Regular.ttf'),
  'Onest-medium': require('@expo-google-fonts/onest/500Medium/Onest_500Medium.ttf'),
  'Onest-semibold': require('@expo-google-fonts/onest/600SemiBold/Onest_600SemiBold.ttf'),
  'Onest-bold': require('@expo-google-fonts/onest/700Bold/Onest_700Bold.ttf'),
};

const CYRILLIC_PATTERN = /[\u0400-\u04ff₴₽]/;

/** Outfit has no Cyrillic, so Onest sets Ukrainian and Russian, and Cyrillic `text` in any language. */
export function getFontFamily(language: Language, weight: FontWeight, text = ''): keyof typeof FONT_ASSETS {
  const isCyrillic = language === 'uk' || language === 'ru' || CYRILLIC_PATTERN.test(text);
  return `${isCyrillic ? 'Onest' : 'Outfit'}-${weight}`;
}
