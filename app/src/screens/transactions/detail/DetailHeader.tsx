import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MainAmount } from '../../../components/MainAmount';
import { StackHeader } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { getEntryKind } from '../../../domain/entry/transactionEntry';
import { getReceiptSaving } from '../../../domain/ledger/spending';
import type { Transaction } from '../../../domain/ledger/transaction';
import { useBaseMoney } from '../../../hooks/useBaseMoney';
import { useCategories } from '../../../hooks/useCategories';
import type { ColorToken } from '../../../hooks/useColors';
import { useFormat } from '../../../hooks/useFormat';

function Badge({ text, color = 'headerText' }: { text: string; color?: ColorToken }) {
  return (
    <View className="max-w-full rounded-full bg-headerControl px-3 py-1">
      <Text variant="label" color={color} isNumeric>
        {text}
      </Text>
    </View>
  );
}

export function DetailHeader({ transaction, onDelete }: { transaction: Transaction; onDelete(): void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { baseCurrency, formatExact } = useBaseMoney();
  const category = useCategories().getCategory(transaction.categoryId);
  const { merchant, amount, currency, baseAmount, excludeReason, receipt } = transaction;
  const kind = getEntryKind(transaction);
  const saving = receipt ? getReceiptSaving(receipt) : 0;

  return (
    <StackHeader
      title={merchant || category.label}
      trailing={<IconButton icon="trash-outline" label={t('common.delete')} onPress={onDelete} />}
    >
      <View className="-mt-2 items-center gap-1">
        <MainAmount amount={amount} currency={currency} />
        <View className="flex-row flex-wrap justify-center gap-1.5">
          <Badge
            text={t(excludeReason ? `common.excludeReasons.${excludeReason}` : `transactions.kinds.${kind}`)}
          />
          {baseAmount === null && <Badge text={t('common.ratePending')} color="headerWarning" />}
          {baseAmount !== null && currency !== baseCurrency && <Badge text={formatExact(baseAmount)} />}
          {receipt && saving > 0 && (
            <Badge
              text={t('common.savedAmount', { amount: formatMoney(saving, receipt.currency) })}
              color="primary"
            />
          )}
        </View>
      </View>
    </StackHeader>
  );
}
