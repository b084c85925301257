import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorToken, useColors } from '../../hooks/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A colour value outside the tokens, such as a category's. It replaces `color`. */
  colorValue?: string;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 20, color = 'text', colorValue }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colorValue ?? colors[color]} />;
}
