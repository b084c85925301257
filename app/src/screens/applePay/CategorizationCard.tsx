import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsServerCategorizationEnabled } from '../../store/applePay/applePaySelectors';
import { selectIsPremium } from '../../store/premium/premiumSlice';

/** Says how payments get their category, and whether anything leaves the phone for it. */
export function CategorizationCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const premiumMode = useAppSelector(selectIsServerCategorizationEnabled) ? 'online' : 'onDevice';
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="sparkles" tone="primary" />}
        title={t('applePay.categories.title')}
        subtitle={t(`applePay.categories.${isPremium ? premiumMode : 'free'}`)}
        onPress={isPremium ? undefined : () => navigation.navigate('Paywall')}
      />
    </ListCard>
  );
}
