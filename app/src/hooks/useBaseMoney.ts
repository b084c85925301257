import { useFormat } from './useFormat';
import { useAppSelector } from './useStore';
import { selectBaseCurrency } from '../store/settings/settingsSlice';

/** Returns formatters for minor units of the base currency. */
export function useBaseMoney() {
  const { formatMoney } = useFormat();
  const baseCurrency = useAppSelector(selectBaseCurrency);
  return {
    baseCurrency,
    formatExact: (amount: number) => formatMoney(amount, baseCurrency),
    formatRounded: (amount: number) => formatMoney(amount, baseCurrency, { isRounded: true }),
  };
}
