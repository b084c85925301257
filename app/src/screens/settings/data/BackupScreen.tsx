import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useExports } from './useExports';
import { Button } from '../../../components/ui/Button';
import { Card, ListCard } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { StackHeader } from '../../../components/ui/Header';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { useColors } from '../../../hooks/useColors';
import { useRestoreBackup } from '../../../hooks/useRestoreBackup';

export function BackupScreen() {
  const { t } = useTranslation();
  const { activeExport, startExport } = useExports();
  const { isRestoring, restoreFromFile } = useRestoreBackup();
  const isBusy = isRestoring || activeExport !== undefined;
  const spinner = <ActivityIndicator color={useColors().text} />;
  return (
    <Screen
      header={<StackHeader title={t('settings.backup.title')} />}
      footer={
        <Button
          label={t('settings.backup.create')}
          icon="share-outline"
          isDisabled={isBusy}
          isBusy={activeExport === 'backup'}
          onPress={() => startExport('backup')}
        />
      }
    >
      <Card>
        <EmptyState
          icon="archive-outline"
          title={t('settings.backup.headline')}
          message={t('settings.backup.message')}
        />
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile icon="refresh" />}
          title={t('onboarding.restoreBackup')}
          subtitle={t('settings.backup.restoreHint')}
          trailing={isRestoring ? spinner : undefined}
          onPress={isBusy ? undefined : restoreFromFile}
        />
        <ListRow
          leading={<IconTile icon="document-text" />}
          title={t('settings.csv.export')}
          subtitle={t('settings.csv.hint')}
          trailing={activeExport === 'csv' ? spinner : undefined}
          onPress={isBusy ? undefined : () => startExport('csv')}
        />
      </ListCard>
    </Screen>
  );
}
