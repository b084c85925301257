import { AccountFormScreen } from './accounts/AccountFormScreen';
import { AccountsScreen } from './accounts/AccountsScreen';
import { CategoriesScreen } from './categories/CategoriesScreen';
import { CategoryFormScreen } from './categories/CategoryFormScreen';
import { BackupScreen } from './data/BackupScreen';
import { DeleteDataScreen } from './data/DeleteDataScreen';
import { PrivacyScreen } from './data/PrivacyScreen';
import { RuleFormScreen } from './rules/RuleFormScreen';
import { RulesScreen } from './rules/RulesScreen';
import { SettingsScreen } from './SettingsScreen';

/** A form without an id creates a new entry. */
export type SettingsParamList = {
  Settings: undefined;
  Accounts: undefined;
  AccountForm: { accountId: string } | undefined;
  Categories: undefined;
  CategoryForm: { categoryId: string } | undefined;
  Rules: undefined;
  RuleForm: { ruleId: string } | undefined;
  Privacy: undefined;
  Backup: undefined;
  DeleteData: undefined;
};

export const settingsScreens = {
  Settings: SettingsScreen,
  Accounts: AccountsScreen,
  AccountForm: AccountFormScreen,
  Categories: CategoriesScreen,
  CategoryForm: CategoryFormScreen,
  Rules: RulesScreen,
  RuleForm: RuleFormScreen,
  Privacy: PrivacyScreen,
  Backup: BackupScreen,
  DeleteData: DeleteDataScreen,
};
