import { useState } from 'react';
import { useStore } from 'react-redux';

import { useCancellableTask } from './useCancellableTask';
import { assertFileSize, readStatementFile } from '../../domain/statements/readStatementFile';
import { StatementError, type StatementErrorCode } from '../../domain/statements/StatementError';
import type { StatementTable } from '../../domain/statements/types';
import { useServices } from '../../hooks/useServices';
import { type ImportProposal, proposeImport } from '../../store/importMappings/proposeImport';
import type { RootState } from '../../store/rootReducer';

export interface StatementFile extends ImportProposal {
  name: string;
  table: StatementTable;
}

export type FileErrorCode = StatementErrorCode | 'unreadableFile';

/** Picks and reads a statement. A cancelled picker leaves the current file as it is. */
export function useStatementFile() {
  const { fileAccess } = useServices();
  const store = useStore<RootState>();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [pickedName, setPickedName] = useState('');
  const [file, setFile] = useState<StatementFile>();
  const [errorCode, setErrorCode] = useState<FileErrorCode>();

  async function pickFile() {
    try {
      const pickedFile = await fileAccess.pickFile();
      if (!pickedFile) return;
      setPickedName(pickedFile.name);
      setFile(undefined);
      setErrorCode(undefined);
      assertFileSize(pickedFile.byteCount);
      const table = await runTask(async (options) =>
        readStatementFile(await pickedFile.readBytes(), options),
      );
      if (table) setFile({ name: pickedFile.name, table, ...proposeImport(store.getState(), table) });
    } catch (error) {
      setFile(undefined);
      setErrorCode(error instanceof StatementError ? error.code : 'unreadableFile');
    }
  }

  return { pickedName, file, errorCode, progress, pickFile, cancelReading: cancelTask };
}
