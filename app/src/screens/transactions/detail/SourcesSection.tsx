import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import type { Origin, Transaction } from '../../../domain/ledger/transaction';
import { useConfirm } from '../../../hooks/useConfirm';
import { useFormat } from '../../../hooks/useFormat';
import { useSaveFeedback } from '../../../hooks/useSaveFeedback';
import { useAppDispatch } from '../../../hooks/useStore';
import { unlinkTransaction } from '../../../store/matching/linkThunks';
import { SOURCE_ICONS } from '../sourceIcons';

/** What one source reported, unchanged by edits and links. */
function OriginRow({ origin }: { origin: Origin }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { source, date, amount, currency, description, originalAmount, originalCurrency } = origin;
  const details = [
    formatDate(date, 'full'),
    origin.isPending && t('transactions.detail.pendingAtBank'),
    originalAmount !== undefined &&
      originalCurrency &&
      t('transactions.detail.originalAmount', {
        amount: formatMoney(Math.abs(originalAmount), originalCurrency),
      }),
  ];
  return (
    <View className="flex-row gap-3 py-3">
      <IconTile icon={SOURCE_ICONS[source]} />
      <View className="flex-1 justify-center">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="row">{t(`common.sources.${source}`)}</Text>
          <Text variant="row" weight="medium" color="textSecondary" isNumeric>
            {formatMoney(amount, currency, { hasPlusSign: true })}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {source === 'statement' && description !== '' && (
          <Text selectable variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

export function SourcesSection({ transaction: { id, origins } }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const reportSave = useSaveFeedback();
  const isLinked = origins.length > 1;

  async function unlinkSources() {
    const isConfirmed = await confirm({
      icon: 'unlink',
      title: t('transactions.links.unlinkTitle'),
      message: t('transactions.links.unlinkMessage'),
      confirmLabel: t('transactions.links.unlink'),
    });
    if (!isConfirmed) return;
    dispatch(unlinkTransaction(id));
    await reportSave(t('transactions.links.unlinked'));
  }

  return (
    <Section
      title={t(isLinked ? 'transactions.links.title' : 'transactions.filters.source')}
      action={isLinked ? { label: t('transactions.links.unlink'), onPress: unlinkSources } : undefined}
    >
      <ListCard>
        {origins.map((origin) => (
          <OriginRow key={origin.source} origin={origin} />
        ))}
      </ListCard>
    </Section>
  );
}
