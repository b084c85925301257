import applePay from './applePay.json';
import ask from './ask.json';
import budget from './budget.json';
import common from './common.json';
import home from './home.json';
import importFile from './import.json';
import importReview from './importReview.json';
import onboarding from './onboarding.json';
import premium from './premium.json';
import reports from './reports.json';
import scan from './scan.json';
import settings from './settings.json';
import transactions from './transactions.json';

export const ru = {
  applePay,
  ask,
  budget,
  common,
  home,
  import: importFile,
  importReview,
  onboarding,
  premium,
  reports,
  scan,
  settings,
  transactions,
};
