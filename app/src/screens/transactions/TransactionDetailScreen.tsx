import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from './detail/DetailHeader';
import { ExclusionCard } from './detail/ExclusionCard';
import { FactsCard } from './detail/FactsCard';
import { ItemsSection } from './detail/ItemsSection';
import { RateCard } from './detail/RateCard';
import { SourcesSection } from './detail/SourcesSection';
import { SuggestedLinkCard } from './detail/SuggestedLinkCard';
import { useEditFeedback } from './useEditFeedback';
import { useTransaction } from './useTransaction';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import type { Transaction } from '../../domain/ledger/transaction';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import {
  deleteTransaction,
  restoreTransaction,
  updateTransaction,
} from '../../store/transactions/transactionThunks';

function MissingTransaction({ onBack }: { onBack(): void }) {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('common.tabs.Transactions')} />}>
      <Card>
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('transactions.detail.missing.title')}
          message={t('transactions.detail.missing.message')}
          action={{ label: t('common.back'), onPress: onBack }}
        />
      </Card>
    </Screen>
  );
}

export function TransactionDetailScreen({ route, navigation }: ScreenProps<'TransactionDetail'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  const reportEdit = useEditFeedback();
  // The deleted transaction stays on screen while the screen slides away.
  const [deletedTransaction, setDeletedTransaction] = useState<Transaction>();
  const transaction = useTransaction(route.params.transactionId) ?? deletedTransaction;
  if (!transaction) return <MissingTransaction onBack={navigation.goBack} />;

  const openForm = () => navigation.navigate('TransactionForm', { transactionId: transaction.id });
  const saveEdit = (edited: Transaction) => void reportEdit(dispatch(updateTransaction(transaction, edited)));

  const deleteWithUndo = () => {
    if (deletedTransaction) return;
    setDeletedTransaction(transaction);
    dispatch(deleteTransaction(transaction));
    navigation.goBack();
    void reportSave(t('transactions.detail.deleted'), {
      label: t('common.undo'),
      onPress: () => dispatch(restoreTransaction(transaction)),
    });
  };

  return (
    <Screen
      header={<DetailHeader transaction={transaction} onDelete={deleteWithUndo} />}
      footer={<Button label={t('common.edit')} icon="create-outline" onPress={openForm} />}
    >
      <RateCard transaction={transaction} />
      <FactsCard transaction={transaction} onChange={saveEdit} onOpenForm={openForm} />
      <SuggestedLinkCard transaction={transaction} />
      <ItemsSection transaction={transaction} onChange={saveEdit} />
      <SourcesSection transaction={transaction} />
      <ExclusionCard transaction={transaction} onChange={saveEdit} />
    </Screen>
  );
}
