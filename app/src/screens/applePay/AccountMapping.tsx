import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSheet } from '../../components/pickers/AccountSheet';
import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectPaymentAccount } from '../../store/applePay/applePaySelectors';
import { applePayAccountChanged, cardMapped, selectApplePay } from '../../store/applePay/applePaySlice';

/** Without `cardName`, the row sets the account of every card that has none of its own. */
function AccountRow({ title, cardName }: { title: string; cardName?: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSaveFeedback = useSaveFeedback();
  const account = useAppSelector((state) => selectPaymentAccount(state, cardName));
  const [isPicking, setIsPicking] = useState(false);

  function changeAccount(accountId: string) {
    dispatch(cardName ? cardMapped({ name: cardName, accountId }) : applePayAccountChanged(accountId));
    void showSaveFeedback(t('common.saved'));
  }

  return (
    <>
      <ListRow
        isSingleLine
        leading={<IconTile icon={cardName ? 'card' : 'albums'} />}
        title={title}
        subtitle={t('applePay.accounts.savedTo', { account: account.name })}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <AccountSheet
          title={title}
          value={account.id}
          onSelect={changeAccount}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function AccountMapping() {
  const { t } = useTranslation();
  const { cards } = useAppSelector(selectApplePay);
  return (
    <Section title={t('applePay.accounts.title')}>
      <ListCard>
        {cards.map(({ name }) => (
          <AccountRow key={name} title={name} cardName={name} />
        ))}
        <AccountRow
          title={t(cards.length > 0 ? 'applePay.accounts.otherCards' : 'applePay.accounts.allCards')}
        />
      </ListCard>
      <Text variant="caption" color="textSecondary" className="px-1 pt-2">
        {t('applePay.accounts.hint')}
      </Text>
    </Section>
  );
}
