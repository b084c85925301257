import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** The black panel at the top of every screen. It covers the status bar. */
export function HeaderPanel({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="gap-3 rounded-b-header bg-header px-5 pb-4" style={{ paddingTop: top + 8 }}>
      {children}
    </View>
  );
}

interface HeaderProps {
  title: string;
  /** Usually an IconButton. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function TabHeader({ title, trailing, children }: HeaderProps) {
  return (
    <HeaderPanel>
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <Text role="heading" variant="title" color="headerText" numberOfLines={1} className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </HeaderPanel>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** For a task that the user finishes or abandons. */
  hasCloseButton?: boolean;
  /** Replaces going back one screen. */
  onClose?(): void;
}

export function StackHeader({ title, trailing, children, hasCloseButton, onClose }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderPanel>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={hasCloseButton ? 'close' : 'chevron-back'}
          label={t(hasCloseButton ? 'common.close' : 'common.back')}
          onPress={onClose ?? navigation.goBack}
        />
        <Text
          role="heading"
          variant="button"
          color="headerText"
          numberOfLines={2}
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className="min-w-11 flex-row justify-end gap-2">{trailing}</View>
      </View>
      {children}
    </HeaderPanel>
  );
}
