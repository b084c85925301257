import { computeWeightedMedian } from '../../ocr/statistics';

/** Returns the lower median, or 0 for no values. */
export function computeMedian(values: number[]): number {
  return computeWeightedMedian(values, Number, () => 1);
}
