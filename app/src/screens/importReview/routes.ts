export type ImportReviewParamList = {
  ImportReview: undefined;
  ImportHistory: undefined;
};

export const importReviewScreens = {};
