import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { TransactionForm } from './useTransactionForm';
import { Text } from '../../../components/ui/Text';
import { TextInput } from '../../../components/ui/TextInput';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormat } from '../../../hooks/useFormat';

const MAX_LENGTH = 16;
const MAX_FONT_SIZE = 46;
const HORIZONTAL_MARGIN = 56;
/** The width of a bold digit, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.66;
const SINGLE_SEPARATOR_PATTERN = /^(\d*)[.,](\d*)$/;

interface AmountInputProps {
  form: TransactionForm;
  isAutoFocused: boolean;
  onFocusChange(isFocused: boolean): void;
}

/** The large amount in the form's header, with the currency symbol where the locale puts it. */
export function AmountInput({ form, isAutoFocused, onFocusChange }: AmountInputProps) {
  const { t } = useTranslation();
  const { decimalSeparator, formatMoney, formatMoneyInput, getCurrencySymbol } = useFormat();
  const { width } = useWindowDimensions();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'amount' });
  useAnnouncement(fieldState.error?.message);
  const { currency } = form.values;
  const symbol = getCurrencySymbol(currency);
  const isSymbolFirst = formatMoney(0, currency).startsWith(symbol);
  const placeholder = formatMoneyInput(0, currency);
  const text = value || placeholder;
  // TextInput draws its placeholder in the regular weight.
  const weight = value ? 'bold' : 'regular';
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    (width - HORIZONTAL_MARGIN) / ((text + symbol).length * DIGIT_WIDTH_RATIO),
  );

  /** The keypad's separator follows the device, so the one that was typed is replaced with the app's. */
  function changeText(typedText: string) {
    onChange(
      typedText.replace(
        SINGLE_SEPARATOR_PATTERN,
        (_, whole, fraction) => (whole || '0') + decimalSeparator + fraction,
      ),
    );
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={form.focusAmount} className="-mt-2 items-center">
      <View className={`items-center ${isSymbolFirst ? 'flex-row' : 'flex-row-reverse gap-1'}`}>
        <Text
          aria-hidden
          variant="hero"
          weight={weight}
          color={value ? 'headerText' : 'headerTextSecondary'}
          style={{ fontSize }}
        >
          {symbol}
        </Text>
        <View>
          {/* An input does not size itself to its text, so this invisible copy does that for it. */}
          <Text aria-hidden variant="hero" weight={weight} className="pr-1 opacity-0" style={{ fontSize }}>
            {text}
          </Text>
          <TextInput
            ref={ref}
            aria-label={t('common.amount')}
            variant="hero"
            color="headerText"
            inputMode="decimal"
            autoFocus={isAutoFocused}
            maxLength={MAX_LENGTH}
            placeholder={placeholder}
            value={value}
            onChangeText={changeText}
            onFocus={() => onFocusChange(true)}
            onBlur={() => onFocusChange(false)}
            style={{ position: 'absolute', top: 0, bottom: 0, left: 0, right: -fontSize, fontSize }}
          />
        </View>
      </View>
      {fieldState.error && (
        <Text role="alert" variant="label" color="headerDanger" className="text-center">
          {fieldState.error.message}
        </Text>
      )}
    </Pressable>
  );
}
