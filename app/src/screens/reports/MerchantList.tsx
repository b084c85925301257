import { sumAmounts } from '@tallyroll/common/money';
import { useTranslation } from 'react-i18next';

import { ReportRow } from './ReportRow';
import { CategoryTile } from '../../components/CategoryTile';
import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import type { Month } from '../../domain/calendar/calendarDates';
import type { MerchantEntry } from '../../domain/reports/merchantReport';
import { useBaseMoney } from '../../hooks/useBaseMoney';
import { useCategories } from '../../hooks/useCategories';
import { useColors } from '../../hooks/useColors';
import { useOpenSpending } from '../../hooks/useOpenSpending';
import { useAppSelector } from '../../hooks/useStore';
import { selectMerchantReport } from '../../store/reports/reportSelectors';

const TOP_MERCHANT_COUNT = 20;

/** The top merchants, and one row for the rest, so that the rows sum to the month's total. */
export function MerchantList({ month }: { month: Month }) {
  const { t } = useTranslation();
  const { getCategory } = useCategories();
  const { getCategoryColor } = useColors();
  const { formatExact } = useBaseMoney();
  const openSpending = useOpenSpending();
  const entries = useAppSelector((state) => selectMerchantReport(state, month));
  if (entries.length === 0) return null;
  const largestAmount = Math.max(entries[0]!.amount, 1);
  const otherEntries = entries.slice(TOP_MERCHANT_COUNT);

  const getRowProps = (title: string, rowEntries: readonly MerchantEntry[]) => ({
    title,
    subtitle: t('common.transactionCount', {
      count: sumAmounts(rowEntries.map(({ transactionCount }) => transactionCount)),
    }),
    amountText: formatExact(sumAmounts(rowEntries.map(({ amount }) => amount))),
    onPress: () =>
      openSpending(month, title, { merchantKeys: rowEntries.map(({ merchantKey }) => merchantKey) }),
  });

  return (
    <ListCard>
      {entries.slice(0, TOP_MERCHANT_COUNT).map((entry) => {
        const category = getCategory(entry.categoryId);
        return (
          <ReportRow
            key={entry.merchantKey}
            leading={<CategoryTile category={category} />}
            bar={{
              ratio: Math.max(entry.amount, 0) / largestAmount,
              colorValue: getCategoryColor(category.color),
            }}
            {...getRowProps(entry.merchant || t('reports.noMerchant'), [entry])}
          />
        );
      })}
      {otherEntries.length > 0 && (
        <ReportRow
          leading={<IconTile icon="ellipsis-horizontal" />}
          {...getRowProps(t('reports.otherMerchants', { count: otherEntries.length }), otherEntries)}
        />
      )}
    </ListCard>
  );
}
