export type ApplePayParamList = {
  ApplePay: undefined;
};

export const applePayScreens = {};
