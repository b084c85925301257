import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddSheet } from './AddSheet';
import type { TabParamList } from './types';
import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Transactions: 'swap-horizontal',
  Reports: 'stats-chart',
  Ask: 'sparkles',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParamList;
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'headerText';

    function selectTab() {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={selectTab}
        className="h-14 flex-auto items-center justify-center gap-0.5"
      >
        <Icon name={TAB_ICONS[name]} size={24} color={color} />
        <Text variant="tab" weight={isSelected ? 'bold' : 'medium'} color={color} numberOfLines={1}>
          {t(`common.tabs.${name}`)}
        </Text>
      </Touchable>
    );
  });

  return (
    // The raised button lies inside this view, because Android ignores touches outside a parent's bounds.
    <View pointerEvents="box-none" className="-mt-4 pt-4">
      <View
        role="tablist"
        className="flex-row gap-[68px] bg-header px-1"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-1 flex-row">{tabs.slice(0, 2)}</View>
        <View className="flex-1 flex-row">{tabs.slice(2)}</View>
      </View>
      <View className="absolute top-0 self-center rounded-full bg-header p-[3px]">
        <Touchable
          aria-label={t('common.add.title')}
          onPress={() => setIsAddSheetOpen(true)}
          className="h-[60px] w-[60px] items-center justify-center rounded-full bg-primary"
        >
          <Icon name="add" size={34} color="onPrimary" />
        </Touchable>
      </View>
      {isAddSheetOpen && <AddSheet onClose={() => setIsAddSheetOpen(false)} />}
    </View>
  );
}
