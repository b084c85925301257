import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsServerCategorizationEnabled } from '../../store/applePay/applePaySelectors';
import { selectIsPremium } from '../../store/premium/premiumSlice';
import { settingsChanged } from '../../store/settings/settingsSlice';

/** Says how payments get their category, and asks a Premium user before merchant names leave the phone. */
export function CategorizationCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const isServerEnabled = useAppSelector(selectIsServerCategorizationEnabled);
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="sparkles" tone="primary" />}
        title={t('applePay.categories.title')}
        subtitle={t(isPremium ? 'applePay.categories.premium' : 'applePay.categories.free')}
        onPress={isPremium ? undefined : () => navigation.navigate('Paywall')}
      />
      {isPremium && (
        <SwitchRow
          title={t('settings.privacy.allowLookup')}
          isOn={isServerEnabled}
          onChange={(isAllowed) => dispatch(settingsChanged({ isOnlineCategorizationAllowed: isAllowed }))}
        />
      )}
    </ListCard>
  );
}
