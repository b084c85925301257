import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UncertainOutline } from '../../../components/receipt/UncertainOutline';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { SIGNED_DECIMAL_KEYBOARD } from '../../../constants/keyboards';
import { getReceiptSaving } from '../../../domain/ledger/spending';
import type { ReceiptDraft } from '../../../domain/receipts/receiptDraft';
import { useFormat } from '../../../hooks/useFormat';
import { createMoneyField } from '../../../schemas/decimalField';
import { createNameField } from '../../../schemas/receiptForms';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { ValueSheet } from './ValueSheet';

/** A longer total would wrap on a 320-point screen. */
const MAX_LARGE_TOTAL_LENGTH = 10;

interface ReceiptHeadingProps {
  scanId: string;
  draft: ReceiptDraft;
  onChangeStore(store: string): void;
  onChangeTotal(total: number): void;
}

/** The photo, the store, the saving and the total. */
export function ReceiptHeading({ scanId, draft, onChangeStore, onChangeTotal }: ReceiptHeadingProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatMoneyInput } = useFormat();
  const [editedField, setEditedField] = useState<'store' | 'total'>();
  const { store, receipt, uncertainFields } = draft;
  const isStoreUncertain = uncertainFields.includes('store');
  const isTotalUncertain = uncertainFields.includes('total');
  const saving = getReceiptSaving(receipt);
  const totalText = formatMoney(receipt.total, receipt.currency);
  const closeSheet = () => setEditedField(undefined);

  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        aria-label={t('scan.photo.open')}
        onPress={() => navigation.navigate('ReceiptPhoto', { scanId })}
      >
        <PhotoThumbnail scanId={scanId} width={52} height={60} />
        <View className="absolute bottom-0.5 right-0.5 rounded-lg bg-scrim p-0.5">
          <Icon name="expand" size={13} color="headerText" />
        </View>
      </Touchable>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Touchable
          aria-label={`${t(isStoreUncertain ? 'scan.check.store' : 'scan.review.store')}: ${store}`}
          onPress={() => setEditedField('store')}
          className="min-h-11 min-w-11 max-w-full items-start justify-center"
        >
          <UncertainOutline isUncertain={isStoreUncertain}>
            <Text
              variant={store ? 'section' : 'row'}
              color={store ? 'text' : 'warningText'}
              numberOfLines={2}
              className="shrink py-0.5"
            >
              {store || t('scan.review.addStore')}
            </Text>
          </UncertainOutline>
          {saving > 0 && (
            <Text variant="caption" weight="medium" color="primaryText">
              {t('scan.review.saving', { amount: formatMoney(saving, receipt.currency) })}
            </Text>
          )}
        </Touchable>
        <Touchable
          aria-label={`${t(isTotalUncertain ? 'scan.check.total' : 'common.total')}: ${totalText}`}
          onPress={() => setEditedField('total')}
          className="min-h-11 max-w-full justify-center"
        >
          <UncertainOutline isUncertain={isTotalUncertain}>
            <Text
              variant={totalText.length > MAX_LARGE_TOTAL_LENGTH ? 'section' : 'title'}
              weight="bold"
              className="shrink"
            >
              {totalText}
            </Text>
          </UncertainOutline>
        </Touchable>
      </View>

      {editedField === 'store' && (
        <ValueSheet
          label={t('scan.review.store')}
          initialText={store}
          schema={createNameField(t)}
          onSubmit={onChangeStore}
          onClose={closeSheet}
        />
      )}
      {editedField === 'total' && (
        <ValueSheet
          label={t('common.total')}
          initialText={formatMoneyInput(receipt.total, receipt.currency)}
          schema={createMoneyField(t, receipt.currency)}
          keyboardType={SIGNED_DECIMAL_KEYBOARD}
          onSubmit={onChangeTotal}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
