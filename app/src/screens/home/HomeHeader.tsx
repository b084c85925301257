import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BudgetBar } from '../../components/BudgetBar';
import { Logo } from '../../components/Logo';
import { MainAmount } from '../../components/MainAmount';
import { Chip } from '../../components/ui/Chip';
import { HeaderPanel } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Month } from '../../domain/calendar/calendarDates';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { selectCurrentBudget } from '../../store/budget/budgetSelectors';
import { selectMonthTotal } from '../../store/reports/reportSelectors';
import { selectBaseCurrency } from '../../store/settings/settingsSlice';

export function HomeHeader({ month }: { month: Month }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const baseCurrency = useAppSelector(selectBaseCurrency);
  const budget = useAppSelector(selectCurrentBudget);
  const { amount } = useAppSelector((state) => selectMonthTotal(state, month));
  const openBudget = () => navigation.navigate('Budget');

  return (
    <HeaderPanel>
      <View className="flex-row items-center justify-between">
        <Logo />
        <IconButton
          icon="settings-sharp"
          variant="primary"
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View>
        <Text variant="label" weight="regular" color="headerTextSecondary">
          {t('home.spentIn', { month: formatDate(month, 'month') })}
        </Text>
        <View testID="month-total">
          <MainAmount amount={amount} currency={baseCurrency} />
        </View>
        {budget ? (
          <Touchable accessibilityHint={t('home.editBudget')} onPress={openBudget} className="min-h-11 pt-1">
            <BudgetBar budget={budget} spentAmount={amount} />
          </Touchable>
        ) : (
          <View className="flex-row">
            <Chip label={t('home.setBudget')} icon="flag-outline" isOnHeader onPress={openBudget} />
          </View>
        )}
      </View>
    </HeaderPanel>
  );
}
