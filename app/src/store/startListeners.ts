import { startApplePayListeners } from './applePay/applePayListeners';
import { startBudgetListeners } from './budget/budgetListeners';
import { startMatchingListeners } from './matching/matchingListeners';
import { startPremiumListeners } from './premium/premiumListeners';
import { startRateListeners } from './rates/rateListeners';
import { startRecurringListeners } from './recurring/recurringListeners';
import { startScanListeners } from './scans/scanListeners';
import { startSettingsListeners } from './settings/settingsListeners';
import type { StartListening } from './types';
import { startWidgetListeners } from './widget/widgetListeners';

export function startListeners(startListening: StartListening): void {
  startApplePayListeners(startListening);
  startBudgetListeners(startListening);
  startMatchingListeners(startListening);
  startPremiumListeners(startListening);
  startRateListeners(startListening);
  startRecurringListeners(startListening);
  startScanListeners(startListening);
  startSettingsListeners(startListening);
  startWidgetListeners(startListening);
}
