import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TransactionRow } from '../../../components/TransactionRow';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { Transaction } from '../../../domain/ledger/transaction';
import { useSaveFeedback } from '../../../hooks/useSaveFeedback';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { linkSavedTransactions, selectSuggestedLink } from '../../../store/matching/linkThunks';

/** Offers to merge `transaction` with another record that may be the same purchase. */
export function SuggestedLinkCard({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  const candidate = useAppSelector((state) => selectSuggestedLink(state, transaction));
  if (!candidate) return null;

  function linkCandidate(candidateId: string) {
    dispatch(linkSavedTransactions(transaction.id, candidateId));
    void reportSave(t('transactions.links.linked'));
  }

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Icon name="link" color="primaryText" />
        <Text role="heading" variant="row" className="shrink">
          {t('transactions.links.suggestionTitle')}
        </Text>
      </View>
      <TransactionRow
        transaction={candidate}
        hasDate
        detail={t(`common.sources.${candidate.origins[0].source}`)}
      />
      <Button
        label={t('transactions.links.link')}
        variant="secondary"
        isCompact
        onPress={() => linkCandidate(candidate.id)}
      />
    </Card>
  );
}
