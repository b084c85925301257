export type ScanParamList = {
  Scan: undefined;
  ReceiptReview: undefined;
};

export const scanScreens = {};
