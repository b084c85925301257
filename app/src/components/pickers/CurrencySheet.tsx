import { CURRENCY_CODES } from '@tallyroll/common/currencies';
import { foldText } from '@tallyroll/common/text';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccounts } from '../../store/accounts/accountsSlice';
import { EmptyState } from '../ui/EmptyState';
import { OptionRow, type PickerProps } from '../ui/OptionSheet';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'UAH', 'BRL', 'CHF', 'PLN', 'MXN', 'CAD', 'RUB'];

function CurrencyTile({ currency }: { currency: string }) {
  const symbol = useFormat().getCurrencySymbol(currency);
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-field bg-surfaceMuted">
      <Text
        variant={symbol.length > 2 ? 'caption' : 'row'}
        weight="semibold"
        maxFontSizeMultiplier={1}
        numberOfLines={1}
      >
        {symbol}
      </Text>
    </View>
  );
}

/** A searchable list of currencies: the selected one, the accounts' and the common ones come first. */
export function CurrencySheet({ value, onSelect, onClose, title }: PickerProps<string>) {
  const { t } = useTranslation();
  const { getCurrencyName } = useFormat();
  const accounts = useAppSelector(selectAccounts);
  const [searchText, setSearchText] = useState('');

  const currencies = useMemo(() => {
    const preferredCodes = [...(value ? [value] : []), ...accounts.map(({ currency }) => currency)];
    const codes = [...new Set([...preferredCodes, ...COMMON_CURRENCIES, ...CURRENCY_CODES])];
    const query = foldText(searchText.trim());
    return query
      ? codes.filter((code) => foldText(`${code} ${getCurrencyName(code)}`).includes(query))
      : codes;
  }, [accounts, getCurrencyName, searchText, value]);

  return (
    <Sheet title={title ?? t('common.currency')} onClose={onClose} isTall>
      <SearchField
        placeholder={t('common.currencySearch.placeholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={currencies}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        style={{ flex: 1 }}
        renderItem={({ item: code }) => (
          <OptionRow
            option={{
              value: code,
              label: getCurrencyName(code),
              subtitle: code,
              leading: <CurrencyTile currency={code} />,
            }}
            isSelected={code === value}
            onPress={() => {
              onClose();
              onSelect(code);
            }}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('common.currencySearch.emptyTitle')}
            message={t('common.currencySearch.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}
