import { useTranslation } from 'react-i18next';

import { AccountChoice } from './AccountChoice';
import { ColumnFields } from './ColumnFields';
import { DateOrderQuestion } from './DateOrderQuestion';
import { FileRow } from './FileRow';
import { FormatFields } from './FormatFields';
import { ImportHeader } from './ImportHeader';
import { RowPreview } from './RowPreview';
import { useImportForm } from './useImportForm';
import type { StatementFile } from './useStatementFile';
import { ProgressFooter } from '../../components/ProgressFooter';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useFormat } from '../../hooks/useFormat';

export function MappingStep({ file, onChangeFile }: { file: StatementFile; onChangeFile(): void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const form = useImportForm(file);
  const rowCount = file.table.rows.length - file.layout.firstDataRowIndex;

  const footer =
    form.progress === null ? (
      <>
        {form.error ? <Banner icon="alert-circle" tone="danger" message={form.error} /> : null}
        <Button label={t('common.continue')} onPress={form.submit} />
      </>
    ) : (
      <ProgressFooter label={t('import.reading')} progress={form.progress} onCancel={form.cancelParsing} />
    );

  return (
    <Screen header={<ImportHeader />} footer={footer}>
      {form.dateAmbiguity && (
        <DateOrderQuestion
          ambiguity={form.dateAmbiguity}
          answer={form.isDateOrderKnown ? form.mapping.dateOrder : undefined}
          onAnswer={form.changeDateOrder}
        />
      )}
      <Card className="gap-2 pt-1">
        <FileRow
          name={file.name}
          detail={t('import.rowCount', { count: rowCount, formattedCount: formatNumber(rowCount) })}
          trailing={
            <IconButton
              icon="folder-open-outline"
              variant="secondary"
              label={t('import.chooseAnotherFile')}
              onPress={onChangeFile}
            />
          }
        />
        <AccountChoice
          account={form.account}
          fileCurrency={form.mapping.currency}
          onChange={form.changeAccount}
        />
      </Card>
      <RowPreview file={file} form={form} />
      <ColumnFields file={file} form={form} />
      <FormatFields file={file} form={form} />
    </Screen>
  );
}
