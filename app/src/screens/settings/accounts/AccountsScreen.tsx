import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { ListCard } from '../../../components/ui/Card';
import { StackHeader } from '../../../components/ui/Header';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { ACCOUNT_KIND_ICONS } from '../../../constants/icons';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { selectAccounts } from '../../../store/accounts/accountsSlice';

export function AccountsScreen({ navigation }: ScreenProps<'Accounts'>) {
  const { t } = useTranslation();
  const accounts = useAppSelector(selectAccounts);
  return (
    <Screen
      header={<StackHeader title={t('settings.accounts.title')} />}
      footer={
        <Button
          label={t('settings.accounts.add')}
          icon="add"
          onPress={() => navigation.navigate('AccountForm')}
        />
      }
    >
      <ListCard>
        {accounts.map(({ id, name, kind, currency }, index) => (
          <ListRow
            key={id}
            leading={<IconTile icon={ACCOUNT_KIND_ICONS[kind]} tone={index === 0 ? 'primary' : 'neutral'} />}
            title={name}
            subtitle={[
              t(`common.accountKinds.${kind}`),
              currency,
              ...(index === 0 ? [t('settings.accounts.default')] : []),
            ].join(' · ')}
            onPress={() => navigation.navigate('AccountForm', { accountId: id })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
