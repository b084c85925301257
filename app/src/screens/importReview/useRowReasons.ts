import { useTranslation } from 'react-i18next';

import { useReviewFormat } from './useReviewFormat';
import type { CategoryReason, RowOutcome } from '../../domain/imports/decisions';
import type { ReviewRow } from '../../domain/imports/types';
import { findOrigin } from '../../domain/ledger/transaction';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccounts } from '../../store/accounts/accountsSlice';

/** Returns the functions that say why a row is in its group and why it has its category. */
export function useRowReasons() {
  const { t } = useTranslation();
  const { formatDay, formatSignedMoney } = useReviewFormat();
  const accounts = useAppSelector(selectAccounts);

  /** Returns undefined for a new row that relates to nothing. */
  function describeOutcome({ match, parsed }: ReviewRow, outcome: RowOutcome): string | undefined {
    const isMarkedTransfer = outcome === 'exclude' && match?.kind !== 'transfer' && !parsed.isCashWithdrawal;
    if (isMarkedTransfer) return t('importReview.reasons.markedTransfer');
    if (!match) return parsed.isCashWithdrawal ? t('common.excludeReasons.cash') : undefined;

    const { kind, transaction } = match;
    const values = {
      merchant: transaction.merchant || formatSignedMoney(transaction),
      date: formatDay(transaction.date),
      amount: formatSignedMoney(transaction),
      account: accounts.find(({ id }) => id === transaction.accountId)?.name ?? '',
    };
    if (kind === 'suggestion' && outcome !== 'merge') return t('importReview.reasons.suggestion', values);
    if (outcome === 'add') return t('importReview.reasons.separate', values);
    if (kind === 'link' || kind === 'suggestion') {
      const source =
        (['receipt', 'applepay'] as const).find((name) => findOrigin(transaction, name)) ?? 'manual';
      return t(`importReview.reasons.link.${source}`, values);
    }
    const isOtherSideChanged = kind === 'transfer' && !transaction.excludeReason;
    return t(`importReview.reasons.${isOtherSideChanged ? 'transferExcludingBoth' : kind}`, values);
  }

  function describeCategory({ categorization }: ReviewRow, reason: CategoryReason): string {
    return t(`importReview.categoryReasons.${reason}`, { pattern: categorization.rule?.pattern ?? '' });
  }

  return { describeOutcome, describeCategory };
}
