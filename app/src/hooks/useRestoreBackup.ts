import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';
import { useFormat } from './useFormat';
import { useSaveFeedback } from './useSaveFeedback';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';
import { showToast } from '../components/ui/toast';
import { listTransactions } from '../domain/ledger/ledger';
import { type Backup, BackupError } from '../store/backup/backupFile';
import { MAX_BACKUP_MEGABYTES, readBackup, restoreBackup } from '../store/backup/backupThunks';
import { selectIsOnboarded } from '../store/settings/settingsSlice';

/** Picks a backup file, validates all of it, asks, and only then replaces the data. */
export function useRestoreBackup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const reportSave = useSaveFeedback();
  const { formatDate } = useFormat();
  const { fileAccess } = useServices();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const [isRestoring, setIsRestoring] = useState(false);

  function confirmRestore({ createdOn, data }: Backup) {
    const contents = t('settings.backup.contents', {
      date: formatDate(createdOn, 'long'),
      transactions: t('common.transactionCount', { count: listTransactions(data.ledger).length }),
    });
    return confirm({
      icon: 'refresh',
      title: t('settings.backup.confirmTitle'),
      message: isOnboarded ? `${contents} ${t('settings.backup.replaceWarning')}` : contents,
      confirmLabel: t('settings.backup.confirm'),
      isDestructive: isOnboarded,
    });
  }

  async function restoreFromFile() {
    try {
      const file = await fileAccess.pickFile();
      if (!file) return;
      setIsRestoring(true);
      const backup = await readBackup(file);
      if (!(await confirmRestore(backup))) return;
      dispatch(restoreBackup(backup));
      await reportSave(t('settings.backup.restored'));
    } catch (error) {
      const code = error instanceof BackupError ? error.code : 'unreadable';
      showToast({
        tone: 'error',
        message: t(`settings.backup.errors.${code}`, { megabytes: MAX_BACKUP_MEGABYTES }),
      });
    } finally {
      setIsRestoring(false);
    }
  }

  return { isRestoring, restoreFromFile };
}
