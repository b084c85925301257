import { useState } from 'react';

import { type Month, shiftMonth } from '../../domain/calendar/calendarDates';
import { useAppSelector } from '../../hooks/useStore';
import { selectLedgerMonths } from '../../store/reports/reportSelectors';
import { selectCurrentMonth } from '../../store/runtime/runtimeSlice';

export interface ReportMonth {
  month: Month;
  hasPrevious: boolean;
  hasNext: boolean;
  shift(monthCount: number): void;
}

/** The month that the reports show. It is the latest one with transactions until the user picks another. */
export function useReportMonth(): ReportMonth {
  const currentMonth = useAppSelector(selectCurrentMonth);
  const ledgerMonths = useAppSelector(selectLedgerMonths);
  const [pickedMonth, setPickedMonth] = useState<Month>();
  const latestMonth = ledgerMonths.find((ledgerMonth) => ledgerMonth <= currentMonth) ?? currentMonth;
  const month = pickedMonth ?? latestMonth;
  return {
    month,
    hasPrevious: ledgerMonths.some((ledgerMonth) => ledgerMonth < month),
    hasNext: [currentMonth, ...ledgerMonths].some((laterMonth) => laterMonth > month),
    shift(monthCount) {
      const shiftedMonth = shiftMonth(month, monthCount);
      setPickedMonth(shiftedMonth === latestMonth ? undefined : shiftedMonth);
    },
  };
}
