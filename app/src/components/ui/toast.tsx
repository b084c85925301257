import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  success: { icon: 'checkmark-circle', color: 'primary' },
  info: { icon: 'information-circle', color: 'headerWarning' },
  error: { icon: 'alert-circle', color: 'headerDanger' },
} as const;

export interface ToastAction {
  label: string;
  onPress(): void;
}

interface ToastContent {
  tone: keyof typeof TONES;
  message: string;
  action?: ToastAction;
}

export function showToast(content: ToastContent): void {
  const isBrief = content.tone === 'success' && !content.action;
  Toast.show({ type: 'notice', props: content, visibilityTime: isBrief ? 2500 : 6000 });
  AccessibilityInfo.announceForAccessibility(content.message);
}

function ToastCard({ tone, message, action }: ToastContent) {
  return (
    <View
      pointerEvents={action ? 'auto' : 'none'}
      className="mx-4 min-h-12 flex-row items-center gap-2.5 rounded-3xl border border-outline bg-headerTrack px-4"
    >
      <Icon name={TONES[tone].icon} color={TONES[tone].color} />
      <Text variant="label" color="headerText" className="shrink py-2.5">
        {message}
      </Text>
      {action && (
        <Touchable
          className="min-h-11 min-w-11 items-center justify-center pl-2"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="label" weight="bold" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }) => (isVisible ? <ToastCard {...props} /> : null),
};
/** Clears the tab bar with its "+", and a screen's footer. */
const BOTTOM_OFFSET = 112;

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottom + BOTTOM_OFFSET} />;
}
