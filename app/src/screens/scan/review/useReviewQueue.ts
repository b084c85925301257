import { useState } from 'react';

import { isScanUnfinished } from '../../../domain/receipts/receiptScan';
import { useAppSelector } from '../../../hooks/useStore';
import { selectScans } from '../../../store/scans/scanSelectors';

/** Steps through the recognised scans, starting with `firstScanId`, while the rest are still being read. */
export function useReviewQueue(firstScanId: string | undefined) {
  const scans = useAppSelector(selectScans);
  const [currentId, setCurrentId] = useState(firstScanId);
  const [finishedCount, setFinishedCount] = useState(0);

  const recognizedScans = scans.filter(({ state }) => state === 'done');
  const scanId = (recognizedScans.find(({ id }) => id === currentId) ?? recognizedScans[0])?.id;
  // An earlier photo that finishes later must not replace the receipt on screen.
  if (scanId !== undefined && scanId !== currentId) setCurrentId(scanId);

  const unfinishedCount = scans.filter(isScanUnfinished).length;
  const remainingCount = recognizedScans.length + unfinishedCount;
  return {
    scanId,
    position: finishedCount + 1,
    totalCount: finishedCount + remainingCount,
    isLast: remainingCount <= 1,
    hasUnfinishedScans: unfinishedCount > 0,
    hasFailedScans: scans.length > remainingCount,
    countFinishedReview: () => setFinishedCount(finishedCount + 1),
  };
}

export type ReviewQueue = ReturnType<typeof useReviewQueue>;
