import { calendarDateSchema } from '@tallyroll/common/api/primitives';
import { z } from 'zod';

/** An entry of the import history. What undo needs is in the transactions, under this batch's id. */
export const importBatchSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  accountId: z.string(),
  period: z.object({ startDate: calendarDateSchema, endDate: calendarDateSchema }),
  addedCount: z.int(),
  excludedCount: z.int(),
  linkedCount: z.int(),
  replacedCount: z.int(),
  createdAt: z.iso.datetime(),
});
export type ImportBatch = z.infer<typeof importBatchSchema>;

export type ImportCounts = Pick<
  ImportBatch,
  'addedCount' | 'excludedCount' | 'linkedCount' | 'replacedCount'
>;

export function hasChanges({ addedCount, excludedCount, linkedCount, replacedCount }: ImportCounts): boolean {
  return addedCount + excludedCount + linkedCount + replacedCount > 0;
}

export function getRowTransactionId(batchId: string, rowIndex: number): string {
  return `${batchId}:${rowIndex}`;
}
