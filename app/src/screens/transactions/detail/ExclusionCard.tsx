import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ui/Card';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import type { Transaction } from '../../../domain/ledger/transaction';

interface ExclusionCardProps {
  transaction: Transaction;
  onChange(transaction: Transaction): void;
}

export function ExclusionCard({ transaction, onChange }: ExclusionCardProps) {
  const { t } = useTranslation();
  const { excludeReason } = transaction;
  return (
    <ListCard>
      <SwitchRow
        title={t('transactions.detail.include')}
        subtitle={t('transactions.detail.includeHint')}
        isOn={excludeReason === undefined}
        onChange={(isOn) => onChange({ ...transaction, excludeReason: isOn ? undefined : 'manual' })}
      />
      <SwitchRow
        title={t('common.excludeReasons.transfer')}
        subtitle={t('transactions.detail.transferHint')}
        isOn={excludeReason === 'transfer'}
        onChange={(isOn) => onChange({ ...transaction, excludeReason: isOn ? 'transfer' : undefined })}
      />
    </ListCard>
  );
}
