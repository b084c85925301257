import type { Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { type TextVariant, useTypography } from './Text';
import { type ColorToken, useColors } from '../../hooks/useColors';

/** iOS makes the selection translucent by itself, and tints the cursor with the same colour. */
const SELECTION_ALPHA = Platform.OS === 'android' ? '55' : '';

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  color?: ColorToken;
  ref?: Ref<NativeTextInput>;
}

/** A bare input with the design's typography. Forms use TextField. */
export function TextInput({ variant = 'row', color = 'text', style, ...props }: TextInputProps) {
  const colors = useColors();
  const weight = props.value ? undefined : 'regular';
  const { fontStyle, maxFontSizeMultiplier } = useTypography({ variant, color, weight }, props.value);
  return (
    <NativeTextInput
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      placeholderTextColor={color === 'headerText' ? colors.headerTextSecondary : colors.textSecondary}
      selectionColor={colors.primary + SELECTION_ALPHA}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      style={[fontStyle, { padding: 0, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' }, style]}
      {...props}
    />
  );
}
