import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { listRowsToSend } from '../../domain/imports/onlineCategorization';
import type { ImportReview } from '../../domain/imports/types';
import { runInChunks, TaskAbortedError } from '../../domain/runInChunks';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { applyLateCategories, requestOnlineCategories } from '../../store/imports/onlineCategorizationThunks';
import { selectSettings, settingsChanged } from '../../store/settings/settingsSlice';

/**
 * Asks the server about unresolved rows in the background, after asking for consent the first time.
 * Leaving the review ends that, unless the returned function has redirected the replies to the saved rows.
 */
export function useOnlineCategories(
  review: ImportReview,
  onReply: (categoryIds: ReadonlyMap<string, string>) => void,
): (merchantKeyById: ReadonlyMap<string, string>) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isAllowed = useAppSelector((state) => selectSettings(state).isOnlineCategorizationAllowed);
  const savedRows = useRef<ReadonlyMap<string, string>>(undefined);

  const categorizeOnline = useEffectEvent(async (signal: AbortSignal) => {
    if (isAllowed === false) return;
    const rows = await runInChunks(listRowsToSend(review), { signal });
    if (rows.length === 0) return;
    if (isAllowed === null) {
      const isOnlineCategorizationAllowed = await confirm({
        icon: 'shield-checkmark',
        title: t('importReview.consent.title'),
        message: t('importReview.consent.message'),
        confirmLabel: t('importReview.consent.accept'),
        cancelLabel: t('importReview.consent.decline'),
      });
      dispatch(settingsChanged({ isOnlineCategorizationAllowed }));
    }
    const handleReply = (categoryIds: ReadonlyMap<string, string>) =>
      savedRows.current
        ? dispatch(applyLateCategories(savedRows.current, categoryIds))
        : onReply(categoryIds);
    await dispatch(requestOnlineCategories(rows, handleReply, signal));
  });

  useEffect(() => {
    const controller = new AbortController();
    categorizeOnline(controller.signal).catch((error: unknown) => {
      if (!(error instanceof TaskAbortedError)) throw error;
    });
    return () => {
      if (!savedRows.current) controller.abort();
    };
  }, []);

  return (merchantKeyById) => {
    savedRows.current = merchantKeyById;
  };
}
