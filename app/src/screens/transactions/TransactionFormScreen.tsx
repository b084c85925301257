import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AmountInput } from './form/AmountInput';
import { CategoryGrid } from './form/CategoryGrid';
import { KindAndCurrencyChips } from './form/KindAndCurrencyChips';
import { MerchantField } from './form/MerchantField';
import { useTransactionForm } from './form/useTransactionForm';
import { useTransaction } from './useTransaction';
import { AccountField, DateField } from '../../components/pickers/PickerFields';
import { Button } from '../../components/ui/Button';
import { StackHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { FormTextField } from '../../components/ui/TextField';
import { useDayLabel } from '../../hooks/useDayLabel';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { ScreenProps } from '../../navigation/types';

/** On a shorter screen, the amount and the keyboard together leave no room for a text field. */
const MIN_TALL_HEIGHT = 740;

export function TransactionFormScreen({ route }: ScreenProps<'TransactionForm'>) {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();
  const transaction = useTransaction(route.params?.transactionId);
  const form = useTransactionForm(transaction);
  const { kind, date, accountId } = form.values;
  const [isAmountFocused, setIsAmountFocused] = useState(!transaction);
  const isShortScreen = useWindowDimensions().height < MIN_TALL_HEIGHT;
  const isAmountHidden = useIsKeyboardVisible() && isShortScreen && !isAmountFocused;

  const header = (
    <StackHeader
      hasCloseButton
      title={t(transaction ? 'transactions.form.editTitle' : `transactions.form.titles.${kind}`)}
    >
      <View className={`gap-3 ${isAmountHidden ? 'hidden' : 'flex'}`}>
        <AmountInput
          form={form}
          isAutoFocused={!transaction && isAmountFocused}
          onFocusChange={setIsAmountFocused}
        />
        <KindAndCurrencyChips form={form} />
      </View>
    </StackHeader>
  );

  return (
    <Screen header={header} footer={<Button label={t('common.save')} onPress={form.submit} />}>
      <MerchantField form={form} />
      {kind !== 'income' && <CategoryGrid form={form} itemCount={transaction?.receipt?.items.length ?? 0} />}
      <View className="flex-row gap-2">
        <DateField
          className="flex-1"
          value={date}
          valueLabel={getDayLabel(date)}
          onChange={(newDate) => form.changeValues({ date: newDate })}
        />
        <AccountField className="flex-1" value={accountId} onChange={form.changeAccount} />
      </View>
      <FormTextField
        control={form.control}
        name="note"
        label={t('transactions.note')}
        placeholder={t('transactions.form.optional')}
        enterKeyHint="done"
      />
    </Screen>
  );
}
