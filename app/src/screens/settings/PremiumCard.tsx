import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPremium } from '../../store/premium/premiumSlice';
import { selectRemainingScanCount } from '../../store/scans/scanSelectors';

export function PremiumCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const remainingScanCount = useAppSelector(selectRemainingScanCount);
  return (
    <Touchable
      onPress={() => navigation.navigate('Subscription')}
      className="flex-row items-center gap-3 rounded-card bg-headerControl p-4"
    >
      <View className="h-11 w-11 items-center justify-center rounded-field bg-primary">
        <Icon name="sparkles" color="onPrimary" />
      </View>
      <View className="flex-1">
        <Text variant="row" color="headerText">
          {t('premium.subscription')}
        </Text>
        <Text variant="caption" color={isPremium ? 'primary' : 'headerTextSecondary'}>
          {isPremium ? t('settings.premiumActive') : t('scan.remainingScans', { count: remainingScanCount })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="headerTextSecondary" />
    </Touchable>
  );
}
