import { ImportHistoryScreen } from './ImportHistoryScreen';
import { ImportReviewScreen } from './ImportReviewScreen';

export type ImportReviewParamList = {
  /** Open it with openImportReview, which supplies the rows. */
  ImportReview: undefined;
  ImportHistory: undefined;
};

export const importReviewScreens = { ImportReview: ImportReviewScreen, ImportHistory: ImportHistoryScreen };
