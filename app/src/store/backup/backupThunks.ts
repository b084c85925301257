import type { PickedFile } from '../../services/FileAccess';
import { stateReplaced } from '../rootReducer';
import { selectToday } from '../runtime/runtimeSlice';
import type { AppThunk } from '../types';
import { type Backup, BackupError, parseBackup, serializeBackup } from './backupFile';

export const MAX_BACKUP_MEGABYTES = 150;

export function shareBackup(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { fileAccess }) =>
    fileAccess.shareFile({
      name: `tallyroll-backup-${selectToday(getState())}.json`,
      mimeType: 'application/json',
      text: serializeBackup(getState()),
    });
}

export async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_MEGABYTES * 1024 * 1024) {
    throw new BackupError('tooLarge', `byteCount ${file.byteCount} is above ${MAX_BACKUP_MEGABYTES} MB`);
  }
  return parseBackup(await file.readText());
}

/** Replaces all data with `backup`. The installation keeps its id, Premium and its scans. */
export function restoreBackup({ data }: Backup): AppThunk {
  return (dispatch, getState, { createId }) => {
    const { premium, scans, settings } = getState();
    dispatch(
      stateReplaced({
        ...data,
        premium,
        // Edits can refer to accounts and categories that the backup does not have.
        scans: { ...scans, queue: scans.queue.map(({ edits, ...scan }) => scan) },
        settings: { ...settings, ...data.settings, installId: settings.installId ?? createId() },
      }),
    );
  };
}
