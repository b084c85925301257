export type SettingsParamList = {
  Settings: undefined;
  Privacy: undefined;
};

export const settingsScreens = {};
