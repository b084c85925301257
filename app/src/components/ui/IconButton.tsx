import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  onHeader: { className: 'bg-headerControl', color: 'headerText' },
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-surfaceMuted', color: 'text' },
  plain: { className: '', color: 'textSecondary' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'onHeader', isDisabled }: IconButtonProps) {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
