import { View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle, type Tone } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

/** An empty, error, offline or permission-denied state: an icon, a sentence and the next action. */
export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-1 pb-1 pt-4">
      <IconCircle icon={icon} tone={tone} />
      <Text role="heading" variant="section" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 self-stretch" />}
    </View>
  );
}
