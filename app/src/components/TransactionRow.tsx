import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryTile } from './CategoryTile';
import { getReceiptSaving, getSpendingAmount } from '../domain/ledger/spending';
import type { Transaction } from '../domain/ledger/transaction';
import { useCategories } from '../hooks/useCategories';
import type { ColorToken } from '../hooks/useColors';
import { useDayLabel } from '../hooks/useDayLabel';
import { useFormat } from '../hooks/useFormat';
import { useAppSelector } from '../hooks/useStore';
import { ListRow } from './ui/ListRow';
import { Text } from './ui/Text';
import { selectAccount } from '../store/accounts/accountsSlice';
import { selectBaseCurrency } from '../store/settings/settingsSlice';

interface TransactionRowProps {
  transaction: Transaction;
  /** Starts the subtitle with the date, for a list that has no day headers. */
  hasDate?: boolean;
  /** Replaces the source and account in the subtitle, for example with the item that matched a search. */
  detail?: string;
  /** The spending of the items that a filter selected, in the base currency. It is shown above the whole amount. */
  partialAmount?: number;
}

function useAmountNote(
  transaction: Transaction,
  isPartial: boolean,
): { text: string; color: ColorToken } | undefined {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const baseCurrency = useAppSelector(selectBaseCurrency);
  const { excludeReason, baseAmount, currency, receipt } = transaction;
  if (excludeReason) return { text: t(`common.excludeReasons.${excludeReason}`), color: 'textSecondary' };
  if (baseAmount === null) return { text: t('common.ratePending'), color: 'warningText' };
  if (isPartial) {
    const amount = formatMoney(Math.abs(transaction.amount), currency);
    return { text: t('transactions.list.partOf', { amount }), color: 'textSecondary' };
  }
  if (currency !== baseCurrency)
    return { text: formatMoney(baseAmount, baseCurrency), color: 'textSecondary' };
  const saving = receipt ? getReceiptSaving(receipt) : 0;
  if (!receipt || saving <= 0) return undefined;
  return {
    text: t('common.savedAmount', { amount: formatMoney(saving, receipt.currency) }),
    color: 'primaryText',
  };
}

function getAmountColor({ excludeReason, amount }: Transaction): ColorToken {
  if (excludeReason) return 'textSecondary';
  return amount > 0 ? 'primaryText' : 'text';
}

/** A row that opens the transaction's details. */
export const TransactionRow = memo(function TransactionRow({
  transaction,
  hasDate,
  detail,
  partialAmount,
}: TransactionRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const getDayLabel = useDayLabel();
  const category = useCategories().getCategory(transaction.categoryId);
  const account = useAppSelector((state) => selectAccount(state, transaction.accountId));
  const baseCurrency = useAppSelector(selectBaseCurrency);
  const isPartial = partialAmount !== undefined && partialAmount !== getSpendingAmount(transaction);
  const amountNote = useAmountNote(transaction, isPartial);

  const itemCount = transaction.receipt?.items.length;
  const source = t(`common.sources.${transaction.origins[0].source}`);
  const itemsOrAccount = itemCount ? t('common.itemCount', { count: itemCount }) : account?.name;
  const subtitleParts = hasDate
    ? [getDayLabel(transaction.date), detail ?? itemsOrAccount]
    : [detail ?? `${source} · ${itemsOrAccount}`];

  return (
    <ListRow
      title={transaction.merchant || category.label}
      subtitle={subtitleParts.join(' · ')}
      isSingleLine
      leading={<CategoryTile category={category} />}
      onPress={() => navigation.navigate('TransactionDetail', { transactionId: transaction.id })}
      trailing={
        <View className="max-w-[55%] items-end">
          <Text
            variant="row"
            color={getAmountColor(transaction)}
            isNumeric
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {isPartial
              ? formatMoney(-partialAmount, baseCurrency, { hasPlusSign: true })
              : formatMoney(transaction.amount, transaction.currency, { hasPlusSign: true })}
          </Text>
          {amountNote && (
            <Text variant="caption" weight="medium" color={amountNote.color} isNumeric numberOfLines={1}>
              {amountNote.text}
            </Text>
          )}
        </View>
      }
    />
  );
});
