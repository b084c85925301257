import { useTranslation } from 'react-i18next';

import { BaseCurrencyRow, LanguageRow } from './PreferenceRows';
import { PremiumCard } from './PremiumCard';
import { ListCard } from '../../components/ui/Card';
import { StackHeader } from '../../components/ui/Header';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectAccounts } from '../../store/accounts/accountsSlice';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { paymentQueue } = useServices();
  const accountNames = useAppSelector(selectAccounts).map(({ name }) => name);

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <PremiumCard />
      <Section title={t('settings.sections.money')}>
        <ListCard>
          <ListRow
            leading={<IconTile icon="card" />}
            title={t('settings.accounts.title')}
            subtitle={accountNames.join(', ')}
            isSingleLine
            onPress={() => navigation.navigate('Accounts')}
          />
          <ListRow
            leading={<IconTile icon="grid" />}
            title={t('settings.categories.title')}
            onPress={() => navigation.navigate('Categories')}
          />
          <ListRow
            leading={<IconTile icon="color-wand" />}
            title={t('settings.rules.title')}
            subtitle={t('settings.rules.hint')}
            onPress={() => navigation.navigate('Rules')}
          />
          <ListRow
            leading={<IconTile icon="flag" />}
            title={t('settings.budget')}
            onPress={() => navigation.navigate('Budget')}
          />
          <BaseCurrencyRow />
        </ListCard>
      </Section>
      <Section title={t('settings.sections.general')}>
        <ListCard>
          <LanguageRow />
          {paymentQueue.isSupported && (
            <ListRow
              leading={<IconTile icon="wallet" />}
              title={t('common.sources.applepay')}
              subtitle={t('settings.applePayHint')}
              onPress={() => navigation.navigate('ApplePay')}
            />
          )}
          <ListRow
            leading={<IconTile icon="time" />}
            title={t('importReview.history.title')}
            onPress={() => navigation.navigate('ImportHistory')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.sections.data')}>
        <ListCard>
          <ListRow
            leading={<IconTile icon="shield-checkmark" />}
            title={t('settings.privacy.title')}
            subtitle={t('settings.privacy.hint')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            leading={<IconTile icon="archive" />}
            title={t('settings.backup.title')}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            leading={<IconTile icon="trash" tone="danger" />}
            title={t('settings.deleteData.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteData')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
