import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { ListSkeleton } from '../../components/ui/Skeleton';

export function TransactionsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('common.tabs.Transactions')} />}>
      <ListSkeleton />
    </Screen>
  );
}
