import { useTranslation } from 'react-i18next';

import { ReceiptItems } from '../../../components/receipt/ReceiptItems';
import { Banner } from '../../../components/ui/Banner';
import { applyItemSum } from '../../../domain/entry/editTransaction';
import type { Transaction } from '../../../domain/ledger/transaction';
import { getSumDifference, sumReceipt } from '../../../domain/receipts/receiptDetails';
import { useFormat } from '../../../hooks/useFormat';
import { useAppDispatch } from '../../../hooks/useStore';
import { updateReceipt } from '../../../store/transactions/transactionThunks';
import { useEditFeedback } from '../useEditFeedback';

interface ItemsSectionProps {
  transaction: Transaction;
  onChange(transaction: Transaction): void;
}

export function ItemsSection({ transaction, onChange }: ItemsSectionProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const dispatch = useAppDispatch();
  const reportEdit = useEditFeedback();
  const { receipt } = transaction;
  if (!receipt) return null;

  return (
    <>
      <ReceiptItems
        receipt={receipt}
        defaultCategoryId={transaction.categoryId}
        onChange={(editedReceipt) => void reportEdit(dispatch(updateReceipt(transaction, editedReceipt)))}
      />
      {getSumDifference(receipt) !== 0 && (
        <Banner
          icon="alert-circle"
          message={t('transactions.detail.sumMismatch', {
            sum: formatMoney(sumReceipt(receipt), receipt.currency),
            total: formatMoney(receipt.total, receipt.currency),
          })}
          action={{
            label: t('transactions.detail.useSum'),
            onPress: () => onChange(applyItemSum(transaction, receipt)),
          }}
        />
      )}
    </>
  );
}
