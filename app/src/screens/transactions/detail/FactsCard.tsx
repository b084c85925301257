import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from './FactRow';
import { CategoryTile } from '../../../components/CategoryTile';
import { AccountSheet } from '../../../components/pickers/AccountSheet';
import { CategorySheet } from '../../../components/pickers/CategorySheet';
import { DateSheet } from '../../../components/pickers/DateSheet';
import { ListCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { ACCOUNT_KIND_ICONS } from '../../../constants/icons';
import { recategorizeTransaction } from '../../../domain/entry/editTransaction';
import { INCOME_CATEGORY_ID } from '../../../domain/ledger/category';
import type { Transaction } from '../../../domain/ledger/transaction';
import { useCategories } from '../../../hooks/useCategories';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { selectAccount } from '../../../store/accounts/accountsSlice';

/** The header may truncate a longer merchant name, so the card repeats it in full. */
const MAX_TITLE_LENGTH = 24;

interface FactsCardProps {
  transaction: Transaction;
  onChange(transaction: Transaction): void;
  onOpenForm(): void;
}

/** The category, date, account and note. A choice in a picker is saved at once. */
export function FactsCard({ transaction, onChange, onOpenForm }: FactsCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const category = useCategories().getCategory(transaction.categoryId);
  const account = useAppSelector((state) => selectAccount(state, transaction.accountId));
  const [openSheet, setOpenSheet] = useState<'category' | 'date' | 'account'>();
  const closeSheet = () => setOpenSheet(undefined);
  const items = category.id === INCOME_CATEGORY_ID ? [] : (transaction.receipt?.items ?? []);
  const otherCategoryCount = new Set([category.id, ...items.map(({ categoryId }) => categoryId)]).size - 1;
  const isMixed = otherCategoryCount > 0;

  return (
    <>
      <ListCard>
        {transaction.merchant.length > MAX_TITLE_LENGTH && (
          <FactRow
            label={t('common.merchant')}
            value={transaction.merchant}
            leading={<IconTile icon="storefront" />}
            onPress={onOpenForm}
          />
        )}
        <FactRow
          label={t('common.category')}
          value={isMixed ? `${category.label} +${otherCategoryCount}` : category.label}
          leading={<CategoryTile category={category} />}
          onPress={() => setOpenSheet('category')}
        />
        <FactRow
          label={t('common.date')}
          value={formatDate(transaction.date, 'long')}
          leading={<IconTile icon="calendar" />}
          onPress={() => setOpenSheet('date')}
        />
        {account && (
          <FactRow
            label={t('common.account')}
            value={account.name}
            leading={<IconTile icon={ACCOUNT_KIND_ICONS[account.kind]} />}
            onPress={() => setOpenSheet('account')}
          />
        )}
        {transaction.note ? (
          <FactRow
            label={t('transactions.note')}
            value={transaction.note}
            leading={<IconTile icon="chatbox-ellipses" />}
            onPress={onOpenForm}
          />
        ) : null}
      </ListCard>
      {openSheet === 'category' && (
        <CategorySheet
          title={isMixed ? t('transactions.detail.moveAllItems') : undefined}
          value={isMixed ? undefined : category.id}
          onSelect={(categoryId) => onChange(recategorizeTransaction(transaction, categoryId))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <DateSheet
          value={transaction.date}
          onSelect={(date) => onChange({ ...transaction, date })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'account' && (
        <AccountSheet
          value={transaction.accountId}
          onSelect={(accountId) => onChange({ ...transaction, accountId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
