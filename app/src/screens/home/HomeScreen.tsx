import { BudgetBanner } from './BudgetBanner';
import { CategoryCard } from './CategoryCard';
import { FirstSteps } from './FirstSteps';
import { HomeHeader } from './HomeHeader';
import { RecentTransactions } from './RecentTransactions';
import { UpcomingBills } from './UpcomingBills';
import { PendingRatesBanner } from '../../components/PendingRatesBanner';
import { PendingScansCard } from '../../components/PendingScansCard';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/useStore';
import { selectLedgerMonths } from '../../store/reports/reportSelectors';
import { selectCurrentMonth } from '../../store/runtime/runtimeSlice';

export function HomeScreen() {
  const month = useAppSelector(selectCurrentMonth);
  const hasTransactions = useAppSelector((state) => selectLedgerMonths(state).length > 0);
  return (
    <Screen header={<HomeHeader month={month} />}>
      <BudgetBanner month={month} />
      <PendingRatesBanner month={month} />
      <PendingScansCard />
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
