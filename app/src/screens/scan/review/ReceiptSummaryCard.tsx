import type { RecognizedReceipt } from '@tallyroll/common/api/scan';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReceiptHeading } from './ReceiptHeading';
import {
  AccountField,
  CategoryField,
  CurrencyField,
  DateField,
} from '../../../components/pickers/PickerFields';
import { Card } from '../../../components/ui/Card';
import {
  changeReceiptCurrency,
  type ReceiptDraft,
  type ReceiptField,
} from '../../../domain/receipts/receiptDraft';

interface ReceiptSummaryCardProps {
  scanId: string;
  recognition: RecognizedReceipt;
  draft: ReceiptDraft;
  onChange(draft: ReceiptDraft): void;
}

export function ReceiptSummaryCard({ scanId, recognition, draft, onChange }: ReceiptSummaryCardProps) {
  const { t } = useTranslation();
  const { receipt, uncertainFields } = draft;
  const getWarning = (field: 'date' | 'currency') =>
    uncertainFields.includes(field) ? t(`scan.check.${field}`) : undefined;

  /** Choosing a value, also the same one again, settles the doubt about its field. */
  function changeField(field: ReceiptField, changes: Partial<ReceiptDraft>) {
    onChange({ ...draft, ...changes, uncertainFields: uncertainFields.filter((other) => other !== field) });
  }

  return (
    <Card className="gap-3">
      <ReceiptHeading
        scanId={scanId}
        draft={draft}
        onChangeStore={(store) => changeField('store', { store })}
        onChangeTotal={(total) => changeField('total', { receipt: { ...receipt, total } })}
      />
      <View className="flex-row flex-wrap gap-2">
        <DateField
          className="max-w-full grow"
          value={draft.date}
          warning={getWarning('date')}
          onChange={(date) => changeField('date', { date })}
        />
        <CurrencyField
          className="max-w-full grow"
          value={receipt.currency}
          valueLabel={receipt.currency}
          warning={getWarning('currency')}
          onChange={(currency) =>
            changeField('currency', { receipt: changeReceiptCurrency(receipt, currency, recognition) })
          }
        />
        <AccountField
          className="max-w-full grow"
          value={draft.accountId}
          onChange={(accountId) => onChange({ ...draft, accountId })}
        />
        {receipt.items.length === 0 && (
          <CategoryField
            className="w-full"
            value={draft.categoryId}
            onChange={(categoryId) => onChange({ ...draft, categoryId })}
          />
        )}
      </View>
    </Card>
  );
}
