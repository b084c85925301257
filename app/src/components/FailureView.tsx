import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from './Logo';
import { Card } from './ui/Card';
import { EmptyState } from './ui/EmptyState';
import { HeaderPanel } from './ui/Header';
import { Screen } from './ui/Screen';

/** Replaces the whole app after a failed load or a crash. It needs neither the store nor navigation. */
export function FailureView({ kind, onRetry }: { kind: 'loadFailed' | 'crashed'; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <HeaderPanel>
          <View className="min-h-11 justify-center">
            <Logo />
          </View>
        </HeaderPanel>
      }
    >
      <Card>
        <EmptyState
          icon="warning-outline"
          tone="warning"
          title={t(`common.${kind}.title`)}
          message={t(`common.${kind}.message`)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
        />
      </Card>
    </Screen>
  );
}
