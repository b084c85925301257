import { useNavigation } from '@react-navigation/native';

import { useFormat } from './useFormat';
import type { Month } from '../domain/calendar/calendarDates';
import type { TransactionFilter } from '../domain/ledger/transactionFilter';
import { createSpendingFilter } from '../domain/reports/createSpendingFilter';
import { capitalizeText } from '../i18n/createFormatter';

/** Returns a function that opens the spending of `month`, or the part of it that `criteria` selects. */
export function useOpenSpending(): (month: Month, subject?: string, criteria?: TransactionFilter) => void {
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  return (month, subject, criteria) => {
    const monthName = capitalizeText(formatDate(month, 'monthAndYear'));
    navigation.navigate('TransactionList', {
      title: subject ? `${subject} · ${monthName}` : monthName,
      filter: createSpendingFilter(month, criteria),
    });
  };
}
