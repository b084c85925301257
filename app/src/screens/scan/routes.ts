import { ReceiptPhotoScreen } from './ReceiptPhotoScreen';
import { ReceiptReviewScreen } from './review/ReceiptReviewScreen';
import { ScanScreen } from './ScanScreen';

export type ScanParamList = {
  Scan: undefined;
  /** Without `scanId` the review starts with the oldest recognised scan. */
  ReceiptReview: { scanId: string } | undefined;
  ReceiptPhoto: { scanId: string };
};

export const scanScreens = {
  Scan: ScanScreen,
  ReceiptReview: ReceiptReviewScreen,
  ReceiptPhoto: ReceiptPhotoScreen,
};
