import { scansSlice } from '../../app/src/store/scans/scansSlice';

import type { RecognizedReceipt } from '@tallyroll/common/api/scan';

/** Returns the scans slice with one finished scan for each recognition, with the ids scan-0, scan-1 and so on. */
export function buildScansState(recognitions: RecognizedReceipt[]) {
  const queue = recognitions.map((recognition, index) => ({
    id: `scan-${index}`,
    state: 'done' as const,
    recognition,
  }));
  return { ...scansSlice.getInitialState(), queue };
}
