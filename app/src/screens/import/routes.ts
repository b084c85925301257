import { ImportScreen } from './ImportScreen';

export type ImportParamList = {
  Import: undefined;
};

export const importScreens = { Import: ImportScreen };
