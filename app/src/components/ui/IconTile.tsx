import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

export const TONES = {
  neutral: { className: 'bg-surfaceMuted', color: 'text' },
  primary: { className: 'bg-primarySurface', color: 'primaryText' },
  warning: { className: 'bg-warningSurface', color: 'warningText' },
  danger: { className: 'bg-dangerSurface', color: 'danger' },
} as const;

export type Tone = keyof typeof TONES;

/** The rounded square that leads a row. */
export function IconTile({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }) {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-field ${TONES[tone].className}`}>
      <Icon name={icon} color={TONES[tone].color} />
    </View>
  );
}

/** The large circle that illustrates an empty state or a question. */
export function IconCircle({
  icon,
  tone = 'primary',
  size = 96,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONES[tone].className}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={TONES[tone].color} />
    </View>
  );
}
