import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHARGE_NAMES } from './ChargesSheet';
import type { ReceiptDetails } from '../../domain/ledger/transaction';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function hasCharges(receipt: ReceiptDetails): boolean {
  return CHARGE_NAMES.some((name) => receipt[name] !== 0);
}

/** One row each for the basket discount, the tax and the tip. With `onPress` and none of them, a row to add one. */
export function ChargeRows({ receipt, onPress }: { receipt: ReceiptDetails; onPress?(): void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const rows = CHARGE_NAMES.filter((name) => receipt[name] !== 0).map((name) => {
    const isDiscount = name === 'receiptDiscount';
    return (
      <View key={name} className="flex-row items-center justify-between gap-3 py-1">
        <Text color="textSecondary" className="shrink">
          {t(`scan.charges.${name}`)}
        </Text>
        <Text variant="row" color={isDiscount ? 'primaryText' : 'text'} isNumeric>
          {formatMoney(isDiscount ? -receipt[name] : receipt[name], receipt.currency, { hasPlusSign: true })}
        </Text>
      </View>
    );
  });
  const className = 'min-h-12 justify-center py-2';
  if (!onPress) return <View className={className}>{rows}</View>;
  return (
    <Touchable className={className} onPress={onPress}>
      {rows.length > 0 ? (
        rows
      ) : (
        <View className="flex-row items-center gap-2">
          <Icon name="pricetag-outline" size={16} color="primaryText" />
          <Text variant="label" weight="semibold" color="primaryText" className="shrink">
            {t('scan.charges.add')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
