import { zodResolver } from '@hookform/resolvers/zod';
import { convertAmount, sumAmounts } from '@tallyroll/common/money';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../../components/FormSheet';
import { Button } from '../../../components/ui/Button';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import { FormTextField } from '../../../components/ui/TextField';
import type { Transaction } from '../../../domain/ledger/transaction';
import { useFormat } from '../../../hooks/useFormat';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { createRateFormSchema, type RateFormInput } from '../../../schemas/rateForm';
import { selectBaseCurrency } from '../../../store/settings/settingsSlice';
import { setManualRate } from '../../../store/transactions/transactionThunks';
import { useEditFeedback } from '../useEditFeedback';

interface RateSheetProps {
  /** At least one, all in the same currency. */
  transactions: readonly Transaction[];
  onClose(): void;
}

/** Takes a rate, either way round, and applies it to `transactions`. */
export function RateSheet({ transactions, onClose }: RateSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportEdit = useEditFeedback();
  const { formatDecimalInput, formatMoney } = useFormat();
  const baseCurrency = useAppSelector(selectBaseCurrency);
  const { currency, fxRate, manualRate } = transactions[0]!;
  const schema = createRateFormSchema(t);
  const { control, handleSubmit, reset } = useForm<RateFormInput, unknown, { rate: string }>({
    defaultValues: { rate: formatDecimalInput(fxRate ?? ''), isInverse: false },
    resolver: zodResolver(schema),
  });
  const values = useWatch({ control });
  const rate = schema.safeParse(values).data?.rate;
  const isEdited = values.rate !== '' && (rate === undefined || rate !== fxRate);
  const amount = Math.abs(sumAmounts(transactions.map((transaction) => transaction.amount)));
  const [from, to] = values.isInverse ? [baseCurrency, currency] : [currency, baseCurrency];

  function saveRate(newRate: string | undefined) {
    onClose();
    dispatch(setManualRate(transactions, newRate));
    void reportEdit();
  }

  const submit = handleSubmit((output) => (output.rate === fxRate ? onClose() : saveRate(output.rate)));

  return (
    <FormSheet title={t('transactions.rates.title')} isDirty={isEdited} onSubmit={submit} onClose={onClose}>
      <SegmentedControl
        options={[
          { value: currency, label: `${currency} → ${baseCurrency}` },
          { value: baseCurrency, label: `${baseCurrency} → ${currency}` },
        ]}
        value={from}
        onChange={(newFrom) =>
          reset({ rate: isEdited ? values.rate : '', isInverse: newFrom === baseCurrency })
        }
      />
      <FormTextField
        control={control}
        name="rate"
        label={t('transactions.rates.fieldLabel', { from, to })}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      <Text color="textSecondary" isNumeric className="text-center">
        {`${formatMoney(amount, currency)} = ${rate ? formatMoney(convertAmount(amount, currency, baseCurrency, rate), baseCurrency) : '…'}`}
      </Text>
      {fxRate !== undefined && manualRate?.currency === currency && (
        <Button
          label={t('transactions.rates.usePublished')}
          variant="link"
          isCompact
          onPress={() => saveRate(undefined)}
        />
      )}
    </FormSheet>
  );
}
