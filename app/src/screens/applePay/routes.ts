import { ApplePayScreen } from './ApplePayScreen';

export type ApplePayParamList = {
  ApplePay: undefined;
};

export const applePayScreens = { ApplePay: ApplePayScreen };
