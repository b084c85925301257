import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useColors } from '../hooks/useColors';
import { useAppSelector } from '../hooks/useStore';
import { applePayScreens } from '../screens/applePay/routes';
import { budgetScreens } from '../screens/budget/routes';
import { importScreens } from '../screens/import/routes';
import { importReviewScreens } from '../screens/importReview/routes';
import { onboardingScreens } from '../screens/onboarding/routes';
import { premiumScreens } from '../screens/premium/routes';
import { scanScreens } from '../screens/scan/routes';
import { settingsScreens } from '../screens/settings/routes';
import { transactionsScreens } from '../screens/transactions/routes';
import { selectIsOnboarded } from '../store/settings/settingsSlice';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The first screen is the initial route. */
const MAIN_SCREENS = {
  Tabs: TabNavigator,
  ...applePayScreens,
  ...budgetScreens,
  ...importScreens,
  ...importReviewScreens,
  ...premiumScreens,
  ...scanScreens,
  ...settingsScreens,
  ...transactionsScreens,
};

export function RootNavigator() {
  const { background } = useColors();
  const screens = useAppSelector(selectIsOnboarded) ? MAIN_SCREENS : onboardingScreens;
  return (
    <NavigationContainer theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      {/* Swiping back only from the edge leaves other horizontal drags to the photo, charts and lists. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootStackParamList}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
