import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import type { Transaction } from '../../../domain/ledger/transaction';
import { type AppliedRate, resolveRate } from '../../../domain/rates/convertTransaction';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRateTable } from '../../../store/rates/ratesSlice';
import { selectBaseCurrency } from '../../../store/settings/settingsSlice';
import { RateSheet } from '../rates/RateSheet';

/** A smaller rate is shown the other way round, where it has more readable digits. */
const MIN_DIRECT_RATE = 0.01;
const DISPLAY_DIGITS = 6;

function getRateNoteKey(appliedRate: AppliedRate | null | undefined) {
  if (appliedRate?.isManual) return 'transactions.rates.manual';
  return appliedRate?.isProvisional ? 'transactions.rates.provisional' : 'transactions.rates.published';
}

/** The rate of a foreign transaction and where it came from. It opens the sheet that overrides it. */
export function RateCard({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const baseCurrency = useAppSelector(selectBaseCurrency);
  const rateTable = useAppSelector(selectRateTable);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { currency, fxRate, fxDate } = transaction;
  if (currency === baseCurrency) return null;
  const appliedRate = resolveRate(transaction, baseCurrency, rateTable);

  function describeRate() {
    if (!fxRate || !fxDate) {
      return appliedRate === null
        ? { title: t('transactions.rates.enter'), subtitle: t('transactions.rates.unavailableHint') }
        : { title: t('common.ratePending'), subtitle: t('transactions.rates.pendingHint') };
    }
    const title =
      Number(fxRate) < MIN_DIRECT_RATE
        ? `1 ${baseCurrency} = ${formatNumber((1 / Number(fxRate)).toPrecision(DISPLAY_DIGITS))} ${currency}`
        : `1 ${currency} = ${formatNumber(Number(fxRate).toPrecision(DISPLAY_DIGITS))} ${baseCurrency}`;
    return { title, subtitle: t(getRateNoteKey(appliedRate), { date: formatDate(fxDate, 'full') }) };
  }

  return (
    <>
      <ListCard>
        <ListRow
          {...describeRate()}
          leading={fxRate ? <IconTile icon="swap-horizontal" /> : <IconTile icon="time" tone="warning" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && <RateSheet transactions={[transaction]} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
