import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RateSheet } from './RateSheet';
import { TransactionRow } from '../../../components/TransactionRow';
import { Button } from '../../../components/ui/Button';
import { ListCard } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import type { MissingRateGroup } from '../../../domain/rates/missingRates';
import { useFormat } from '../../../hooks/useFormat';

const PAGE_SIZE = 5;

/** The transactions of one currency that lack a rate, with one action that gives them all the same rate. */
export function MissingRateSection({ group }: { group: MissingRateGroup }) {
  const { t } = useTranslation();
  const { getCurrencyName } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const { currency, isUnavailable, transactions } = group;
  const count = transactions.length;

  return (
    <Section title={getCurrencyName(currency)}>
      <ListCard>
        <View className="py-4">
          <Text variant="row">{t('common.transactionCount', { count })}</Text>
          <Text color="textSecondary">
            {t(isUnavailable ? 'transactions.rates.unavailableHint' : 'transactions.rates.pendingHint')}
          </Text>
          <Button
            label={t(count > 1 ? 'transactions.rates.enterForAll' : 'transactions.rates.enter')}
            variant={isUnavailable ? 'primary' : 'secondary'}
            isCompact
            className="mt-3"
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
        {transactions.slice(0, rowCount).map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} hasDate />
        ))}
        {count > rowCount && (
          <Button
            label={t('transactions.rates.showMore')}
            variant="link"
            isCompact
            onPress={() => setRowCount(rowCount + 4 * PAGE_SIZE)}
          />
        )}
      </ListCard>
      {isSheetOpen && <RateSheet transactions={transactions} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
