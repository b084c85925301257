import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TransactionRow } from '../../components/TransactionRow';
import { ListCard } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { useAppSelector } from '../../hooks/useStore';
import { selectRecentTransactions } from '../../store/reports/reportSelectors';

export function RecentTransactions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const transactions = useAppSelector(selectRecentTransactions);
  const openTransactions = () => navigation.navigate('Tabs', { screen: 'Transactions' });
  return (
    <Section title={t('home.recent')} action={{ label: t('common.seeAll'), onPress: openTransactions }}>
      <ListCard>
        {transactions.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} hasDate />
        ))}
      </ListCard>
    </Section>
  );
}
