import { useTranslation } from 'react-i18next';

import { FileError } from './FileError';
import { FileRow } from './FileRow';
import { ImportHeader } from './ImportHeader';
import { ImportIntro } from './ImportIntro';
import { MappingStep } from './MappingStep';
import { useStatementFile } from './useStatementFile';
import { ProgressFooter } from '../../components/ProgressFooter';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ListSkeleton } from '../../components/ui/Skeleton';

export function ImportScreen() {
  const { t } = useTranslation();
  const { pickedName, file, errorCode, progress, pickFile, cancelReading } = useStatementFile();

  if (file) return <MappingStep file={file} onChangeFile={pickFile} />;
  if (progress !== null) {
    return (
      <Screen
        header={<ImportHeader />}
        footer={<ProgressFooter label={t('import.reading')} progress={progress} onCancel={cancelReading} />}
      >
        <ListCard>
          <FileRow name={pickedName} />
        </ListCard>
        <ListSkeleton />
      </Screen>
    );
  }
  return (
    <Screen
      header={<ImportHeader />}
      footer={
        <Button
          icon="folder-open"
          label={t(errorCode ? 'import.chooseAnotherFile' : 'import.chooseFile')}
          onPress={pickFile}
        />
      }
    >
      {errorCode ? <FileError fileName={pickedName} code={errorCode} /> : <ImportIntro />}
    </Screen>
  );
}
