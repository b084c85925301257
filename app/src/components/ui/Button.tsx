import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from '../../hooks/useColors';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-surfaceMuted', color: 'text' },
  danger: { className: 'bg-danger', color: 'onDanger' },
  link: { className: '', color: 'primaryText' },
  onHeader: { className: 'bg-headerControl', color: 'headerText' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  const sizeClassName = isCompact ? 'min-h-11 px-4' : 'min-h-14 px-5';
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1.5 ${sizeClassName} ${variantClassName} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={isCompact ? 18 : 20} />
      )}
      <Text
        variant={isCompact ? 'label' : 'button'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
