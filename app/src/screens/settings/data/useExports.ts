import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/toast';
import { createCsvExport } from '../../../domain/backup/createCsvExport';
import { listTransactions } from '../../../domain/ledger/ledger';
import { useCategories } from '../../../hooks/useCategories';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { waitForPaint } from '../../../hooks/waitForPaint';
import { selectAccounts } from '../../../store/accounts/accountsSlice';
import { shareBackup } from '../../../store/backup/backupThunks';
import { selectLedger } from '../../../store/ledger/ledgerReducer';
import { selectToday } from '../../../store/runtime/runtimeSlice';
import { selectBaseCurrency } from '../../../store/settings/settingsSlice';

type ExportKind = 'backup' | 'csv';

export function useExports() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { fileAccess } = useServices();
  const { getCategory } = useCategories();
  const ledger = useAppSelector(selectLedger);
  const accounts = useAppSelector(selectAccounts);
  const baseCurrency = useAppSelector(selectBaseCurrency);
  const today = useAppSelector(selectToday);
  const [activeExport, setActiveExport] = useState<ExportKind>();

  function shareCsv() {
    // Each label is translated once, not once for each row.
    const sourceNames = t('common.sources', { returnObjects: true });
    const excludeReasonNames = t('common.excludeReasons', { returnObjects: true });
    const text = createCsvExport(listTransactions(ledger), baseCurrency, {
      getHeader: (column) => t(`settings.csv.columns.${column}`),
      getCategoryName: (categoryId) => getCategory(categoryId).label,
      getAccountName: (accountId) => accounts.find(({ id }) => id === accountId)?.name ?? '',
      getSourceName: (source) => sourceNames[source],
      getExcludeReasonName: (reason) => excludeReasonNames[reason],
    });
    return fileAccess.shareFile({ name: `tallyroll-${today}.csv`, mimeType: 'text/csv', text });
  }

  async function startExport(kind: ExportKind) {
    setActiveExport(kind);
    // Writing a large ledger blocks, so the busy state is drawn first.
    await waitForPaint();
    try {
      await (kind === 'csv' ? shareCsv() : dispatch(shareBackup()));
    } catch {
      showToast({ tone: 'error', message: t('settings.backup.exportFailed') });
    } finally {
      setActiveExport(undefined);
    }
  }

  return { activeExport, startExport };
}
