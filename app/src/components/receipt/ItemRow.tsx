import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LineItem } from '../../domain/ledger/transaction';
import { useCategories } from '../../hooks/useCategories';
import { useFormat } from '../../hooks/useFormat';
import { CategoryChip } from '../CategoryChip';
import { UncertainOutline } from './UncertainOutline';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ItemRowProps {
  item: LineItem;
  currency: string;
  isUncertain: boolean;
  onEdit?(): void;
  onRecategorize?(): void;
}

export function ItemRow({ item, currency, isUncertain, onEdit, onRecategorize }: ItemRowProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatUnitPrice } = useFormat();
  const category = useCategories().getCategory(item.categoryId);
  const price = formatMoney(item.total, currency);

  const heading = (
    <View className="flex-row flex-wrap items-start justify-end gap-x-2">
      <Text variant="row" numberOfLines={2} className="shrink grow basis-28">
        {item.name}
      </Text>
      <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-1.5">
        {item.discount > 0 && (
          <Text variant="caption" color="textSecondary" isNumeric className="line-through">
            {formatMoney(item.total + item.discount, currency)}
          </Text>
        )}
        <UncertainOutline isUncertain={isUncertain}>
          <Text variant="row" isNumeric>
            {price}
          </Text>
        </UncertainOutline>
      </View>
    </View>
  );

  return (
    <View className="pb-2.5">
      {onEdit ? (
        // The padding extends the target under the second line, which the negative margin draws on top of it.
        <Touchable
          aria-label={[item.name, price, ...(isUncertain ? [t('scan.check.item')] : [])].join(', ')}
          onPress={onEdit}
          className="-mb-7 pb-8 pt-3"
        >
          {heading}
        </Touchable>
      ) : (
        <View className="pb-1 pt-3">{heading}</View>
      )}
      <View pointerEvents="box-none" className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <CategoryChip category={category} onPress={onRecategorize} />
        <View pointerEvents="none" className="grow flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" color="textSecondary" isNumeric>
            {Number(item.qty) !== 1 &&
              `${formatNumber(item.qty)} × ${formatUnitPrice(item.unitPrice, currency)}`}
          </Text>
          {item.discount > 0 && (
            <Text variant="caption" weight="medium" color="primaryText" isNumeric>
              {t('scan.item.discountAmount', { amount: formatMoney(-item.discount, currency) })}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
