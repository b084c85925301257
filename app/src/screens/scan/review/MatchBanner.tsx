import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import type { ReceiptDraft } from '../../../domain/receipts/receiptDraft';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { selectReviewMatch } from '../../../store/scans/reviewScan';

interface MatchBannerProps {
  scanId: string;
  onChoose(linkChoice: ReceiptDraft['linkChoice']): void;
}

/** Says that the receipt is already saved, or that it belongs to a saved payment. */
export function MatchBanner({ scanId, onChoose }: MatchBannerProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const match = useAppSelector((state) => selectReviewMatch(state, scanId));
  if (!match) return null;

  const { kind, isLinked, transaction } = match;
  const payment = [
    transaction.merchant,
    formatDate(transaction.date, 'day'),
    formatMoney(Math.abs(transaction.amount), transaction.currency),
  ]
    .filter(Boolean)
    .join(' · ');
  if (kind === 'duplicate') return <Banner icon="copy" message={t('scan.match.duplicate', { payment })} />;
  return (
    <Banner
      icon="link"
      tone={isLinked ? 'primary' : 'warning'}
      message={t(isLinked ? 'scan.match.linked' : 'scan.match.suggested', { payment })}
      action={{
        label: t(isLinked ? 'scan.match.separate' : 'scan.match.link'),
        onPress: () => onChoose({ transactionId: transaction.id, isLinked: !isLinked }),
      }}
    />
  );
}
