import { useTranslation } from 'react-i18next';

import { FileRow } from './FileRow';
import type { FileErrorCode } from './useStatementFile';
import { Card, ListCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/statements/limits';
import { useFormat } from '../../hooks/useFormat';

const ADVICE_BY_ERROR = {
  emptyFile: 'exportAgain',
  corruptWorkbook: 'exportAgain',
  unreadableFile: 'exportAgain',
  fileTooLarge: 'exportShorterPeriod',
  tooManyRows: 'exportShorterPeriod',
  workbookTooLarge: 'exportShorterPeriod',
  pdfFile: 'exportCsv',
  unsupportedFormat: 'exportCsv',
  passwordProtected: 'removePassword',
  datesWithoutYear: 'addYear',
  noTransactions: 'checkPeriod',
} as const satisfies Record<FileErrorCode, string>;

export function FileError({ fileName, code }: { fileName: string; code: FileErrorCode }) {
  const { t } = useTranslation();
  const limits = { megabytes: MAX_FILE_MEGABYTES, maxRowCount: useFormat().formatNumber(MAX_ROW_COUNT) };
  return (
    <>
      {fileName !== '' && (
        <ListCard>
          <FileRow name={fileName} tone="neutral" />
        </ListCard>
      )}
      <Card role="alert">
        <EmptyState
          icon={code === 'passwordProtected' ? 'lock-closed' : 'alert-circle'}
          tone="danger"
          title={t(`import.errors.${code}`, limits)}
          message={t(`import.advice.${ADVICE_BY_ERROR[code]}`)}
        />
      </Card>
    </>
  );
}
