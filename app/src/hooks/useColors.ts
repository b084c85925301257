import { useColorScheme } from 'react-native';

import { CATEGORY_COLOR_VALUES } from '../constants/categoryColors';
import palette from '../constants/palette.json';
import type { CategoryColor } from '../domain/ledger/category';

export type ColorToken = keyof typeof palette.light;

const TINT_ALPHA = { light: '22', dark: '2E' };

function createColors(scheme: 'light' | 'dark') {
  return {
    ...palette[scheme],
    getCategoryColor: (color: CategoryColor) => CATEGORY_COLOR_VALUES[color][scheme],
    getCategoryTint: (color: CategoryColor) => CATEGORY_COLOR_VALUES[color][scheme] + TINT_ALPHA[scheme],
  };
}

const LIGHT_COLORS = createColors('light');
const DARK_COLORS = createColors('dark');

/** Returns the colour tokens as values, for props that do not take a class name. */
export function useColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
