import { Pressable, type PressableProps } from 'react-native';

/** A button with the app's pressed and disabled states. */
export function Touchable({ className = '', disabled, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
