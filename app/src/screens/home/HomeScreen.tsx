import { BudgetBanner } from './BudgetBanner';
import { CategoryCard } from './CategoryCard';
import { FirstSteps } from './FirstSteps';
import { HomeHeader } from './HomeHeader';
import { RecentTransactions } from './RecentTransactions';
import { UpcomingBills } from './UpcomingBills';
import { useWidgetPress } from './useWidgetPress';
import { PendingPaymentsCard } from '../../components/PendingPaymentsCard';
import { PendingScansCard } from '../../components/PendingScansCard';
import { RatePendingBanner } from '../../components/RatePendingBanner';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/useStore';
import { selectLedgerMonths, selectMonthTotal } from '../../store/reports/reportSelectors';
import { selectCurrentMonth } from '../../store/runtime/runtimeSlice';

export function HomeScreen() {
  const month = useAppSelector(selectCurrentMonth);
  const hasTransactions = useAppSelector((state) => selectLedgerMonths(state).length > 0);
  const { pendingCount } = useAppSelector((state) => selectMonthTotal(state, month));
  useWidgetPress();
  return (
    <Screen header={<HomeHeader month={month} />}>
      <BudgetBanner month={month} />
      <RatePendingBanner count={pendingCount} />
      <PendingScansCard />
      <PendingPaymentsCard />
      {hasTransactions ? (
        <>
          <CategoryCard month={month} />
          <UpcomingBills />
          <RecentTransactions />
        </>
      ) : (
        <FirstSteps />
      )}
    </Screen>
  );
}
