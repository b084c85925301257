import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RowState } from './ReviewRowItem';
import { joinDetails, useReviewFormat } from './useReviewFormat';
import { useRowReasons } from './useRowReasons';
import { CategoryTile } from '../../components/CategoryTile';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { getRowGroup } from '../../domain/imports/buildReview';
import type { Transaction } from '../../domain/ledger/transaction';
import { useCategories } from '../../hooks/useCategories';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccount } from '../../store/accounts/accountsSlice';

function Detail({ label, text, children }: { label: string; text: string; children?: ReactNode }) {
  return (
    <View className="gap-0.5 rounded-field border border-border px-3 py-2.5">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text selectable>{text}</Text>
      {children}
    </View>
  );
}

function SavedTransaction({ transaction }: { transaction: Transaction }) {
  const { formatDay, formatSignedMoney } = useReviewFormat();
  const category = useCategories().getCategory(transaction.categoryId);
  const account = useAppSelector((state) => selectAccount(state, transaction.accountId));
  return (
    <ListRow
      title={transaction.merchant || category.label}
      subtitle={joinDetails([formatSignedMoney(transaction), formatDay(transaction.date), account?.name])}
      leading={<CategoryTile category={category} />}
    />
  );
}

interface RowDetailsSheetProps extends RowState {
  onMarkTransfer(): void;
  onClose(): void;
}

/** Shows a row as the bank wrote it, beside the saved transaction that it matches. */
export function RowDetailsSheet({
  row,
  outcome,
  categoryId,
  categoryReason,
  onMarkTransfer,
  onClose,
}: RowDetailsSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatSignedMoney } = useReviewFormat();
  const { describeOutcome, describeCategory } = useRowReasons();
  const category = useCategories().getCategory(categoryId);

  const { parsed, match } = row;
  const { originalAmount, originalCurrency } = parsed;
  const group = getRowGroup(row);
  const canMarkTransfer = group === 'new' && outcome !== 'exclude';
  return (
    <Sheet
      title={row.merchant}
      onClose={onClose}
      footer={
        canMarkTransfer && (
          <Button
            variant="secondary"
            icon="swap-horizontal"
            label={t('importReview.details.markTransfer')}
            onPress={onMarkTransfer}
          />
        )
      }
    >
      <View>
        <Text variant="figure" isNumeric>
          {formatSignedMoney(parsed)}
        </Text>
        <Text color="textSecondary">
          {joinDetails([
            formatDate(parsed.date, 'long'),
            originalAmount !== null &&
              originalCurrency !== null &&
              formatSignedMoney({ amount: originalAmount, currency: originalCurrency }),
            parsed.isPending && t('importReview.pending'),
          ])}
        </Text>
      </View>
      <Detail
        label={t('importReview.details.description', { lineNumber: parsed.lineNumber })}
        text={parsed.description || row.merchant}
      />
      <Detail
        label={t(`importReview.groups.${group}`)}
        text={describeOutcome(row, outcome) ?? t('importReview.reasons.new')}
      >
        {match && <SavedTransaction transaction={match.transaction} />}
      </Detail>
      {outcome === 'add' && (
        <Detail
          label={t('common.category')}
          text={joinDetails([category.label, describeCategory(row, categoryReason)])}
        />
      )}
    </Sheet>
  );
}
