import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ApplePayParamList } from '../screens/applePay/routes';
import type { BudgetParamList } from '../screens/budget/routes';
import type { ImportParamList } from '../screens/import/routes';
import type { ImportReviewParamList } from '../screens/importReview/routes';
import type { OnboardingParamList } from '../screens/onboarding/routes';
import type { PremiumParamList } from '../screens/premium/routes';
import type { ScanParamList } from '../screens/scan/routes';
import type { SettingsParamList } from '../screens/settings/routes';
import type { TransactionsParamList } from '../screens/transactions/routes';

export type TabParamList = { Home: undefined; Transactions: undefined; Reports: undefined; Ask: undefined };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & ApplePayParamList &
  BudgetParamList &
  ImportParamList &
  ImportReviewParamList &
  OnboardingParamList &
  PremiumParamList &
  ScanParamList &
  SettingsParamList &
  TransactionsParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation this way.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
