import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails, useReviewFormat } from './useReviewFormat';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { IconTile } from '../../components/ui/IconTile';
import { Screen, useBottomPadding } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { toCalendarDate } from '../../domain/calendar/calendarDates';
import type { ImportBatch } from '../../domain/imports/importBatch';
import { useConfirm } from '../../hooks/useConfirm';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { capitalizeText } from '../../i18n/createFormatter';
import type { ScreenProps } from '../../navigation/types';
import { selectAccount } from '../../store/accounts/accountsSlice';
import { selectImportBatches } from '../../store/imports/importsSlice';
import { undoImport } from '../../store/imports/importThunks';

function BatchCard({ batch }: { batch: ImportBatch }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const reportSave = useSaveFeedback();
  const { formatCounts, formatDay, formatPeriod } = useReviewFormat();
  const account = useAppSelector((state) => selectAccount(state, batch.accountId));

  async function confirmUndo() {
    const isConfirmed = await confirm({
      icon: 'arrow-undo',
      title: t('importReview.history.undoTitle'),
      message: t('importReview.history.undoMessage', { fileName: batch.fileName }),
      confirmLabel: t('importReview.history.undo'),
      cancelLabel: t('importReview.history.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(undoImport(batch.id));
    await reportSave(t('importReview.history.undone'));
  }

  return (
    <Card className="mb-3 gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="document-text" tone="primary" />
        <View className="flex-1">
          <Text variant="row" numberOfLines={1} ellipsizeMode="middle">
            {batch.fileName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([account?.name, formatPeriod(batch.period)])}
          </Text>
        </View>
      </View>
      <View>
        <Text variant="label">{capitalizeText(formatCounts(batch))}</Text>
        <Text variant="caption" color="textSecondary">
          {t('importReview.history.importedOn', {
            date: formatDay(toCalendarDate(new Date(batch.createdAt))),
          })}
        </Text>
      </View>
      <Button
        isCompact
        variant="secondary"
        icon="arrow-undo"
        label={t('importReview.history.undo')}
        onPress={confirmUndo}
      />
    </Card>
  );
}

export function ImportHistoryScreen({ navigation }: ScreenProps<'ImportHistory'>) {
  const { t } = useTranslation();
  const batches = useAppSelector(selectImportBatches);
  const paddingBottom = useBottomPadding();
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('importReview.history.title')} />}>
      <FlashList
        data={batches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BatchCard batch={item} />}
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 16, paddingBottom }}
        ListEmptyComponent={
          <Card>
            <EmptyState
              icon="time-outline"
              title={t('importReview.history.emptyTitle')}
              message={t('importReview.history.emptyMessage')}
              action={{ label: t('common.add.import'), onPress: () => navigation.popTo('Import') }}
            />
          </Card>
        }
      />
    </Screen>
  );
}
