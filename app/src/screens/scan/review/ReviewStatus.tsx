import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { getSumDifference } from '../../../domain/receipts/receiptDetails';
import { countUncertainValues, type ReceiptDraft } from '../../../domain/receipts/receiptDraft';
import { useFormat } from '../../../hooks/useFormat';

/** Says whether the items add up to the total, and how many values are left to check. */
export function ReviewStatus({ draft }: { draft: ReceiptDraft }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const hasItems = draft.receipt.items.length > 0;
  const uncertainCount = countUncertainValues(draft);
  if (!hasItems && uncertainCount === 0) return null;

  const difference = getSumDifference(draft.receipt);
  const amount = formatMoney(Math.abs(difference), draft.receipt.currency);
  const color = difference === 0 ? 'primaryText' : 'warningText';
  const differenceMessage = t(difference > 0 ? 'scan.review.sumOver' : 'scan.review.sumUnder', { amount });
  return (
    <View aria-live="polite" className="flex-row items-center justify-end gap-3">
      {hasItems && (
        <View className="flex-1 flex-row items-center gap-1.5">
          <Icon name={difference === 0 ? 'checkmark-circle' : 'warning'} size={17} color={color} />
          <Text variant="label" color={color} className="flex-1">
            {difference === 0 ? t('scan.review.sumMatches') : differenceMessage}
          </Text>
        </View>
      )}
      {uncertainCount > 0 && (
        <Text variant="label" color="warningText">
          {t('scan.review.toCheck', { number: uncertainCount })}
        </Text>
      )}
    </View>
  );
}
