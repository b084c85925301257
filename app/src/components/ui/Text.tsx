import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { type FontWeight, getFontFamily } from '../../constants/fonts';
import { type ColorToken, useColors } from '../../hooks/useColors';
import { useLanguage } from '../../hooks/useLanguage';

/** `maxScale` limits how far the system's text size setting enlarges a variant. */
const VARIANTS = {
  hero: { fontSize: 46, lineHeight: 56, weight: 'bold', maxScale: 1.1 },
  figure: { fontSize: 30, lineHeight: 38, weight: 'bold', maxScale: 1.2 },
  title: { fontSize: 26, lineHeight: 32, weight: 'semibold', maxScale: 1.3 },
  section: { fontSize: 20, lineHeight: 26, weight: 'semibold', maxScale: 1.4 },
  button: { fontSize: 17, lineHeight: 22, weight: 'semibold', maxScale: 1.4 },
  row: { fontSize: 16, lineHeight: 21, weight: 'semibold', maxScale: 1.6 },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 19, weight: 'medium', maxScale: 1.6 },
  caption: { fontSize: 13, lineHeight: 17, weight: 'regular', maxScale: 1.8 },
  tab: { fontSize: 11, lineHeight: 14, weight: 'medium', maxScale: 1.1 },
} as const;

export type TextVariant = keyof typeof VARIANTS;

interface Typography {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
}

export interface TextProps extends NativeTextProps, Typography {
  /** Uses tabular figures, so that amounts align. */
  isNumeric?: boolean;
}

/** Returns the props that give a Text or TextInput the design's typography. `text` selects the script's font. */
export function useTypography({ variant = 'body', weight, color = 'text' }: Typography, text?: string) {
  const { fontSize, lineHeight, weight: defaultWeight, maxScale } = VARIANTS[variant];
  const fontFamily = getFontFamily(useLanguage(), weight ?? defaultWeight, text);
  const fontStyle: TextStyle = { fontFamily, fontSize, color: useColors()[color] };
  return { fontStyle, lineHeight, maxFontSizeMultiplier: maxScale };
}

/** Typography comes from the props. `className` is for layout and alignment only. */
export function Text({ variant, weight, color, isNumeric, style, ...props }: TextProps) {
  const text = typeof props.children === 'string' ? props.children : undefined;
  const { fontStyle, lineHeight, maxFontSizeMultiplier } = useTypography({ variant, weight, color }, text);
  // With a fixed line height, iOS can shrink fitted text to 4 points.
  const fixedLineHeight = props.adjustsFontSizeToFit ? undefined : lineHeight;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        fontStyle,
        { lineHeight: fixedLineHeight, minWidth: 0 },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
