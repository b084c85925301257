import { Platform, Pressable, type PressableProps } from 'react-native';

/** A button with the app's pressed and disabled states. */
export function Touchable({ className = '', disabled, role = 'button', ...props }: PressableProps) {
  return (
    <Pressable
      // iOS has no trait for a tab, and VoiceOver would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
