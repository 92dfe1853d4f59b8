import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SERVING_COUNT } from '../../domain/limits';
import { MAX_IMPORT_MEGABYTES } from '../../services/backup/fileContent';
import { ImportError } from '../../services/backup/ImportError';
import { HistoryError } from '../../services/csv/HistoryError';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { TransferResult } from './TransferResult';

interface ImportFailureStepProps {
  error: unknown;
  onChooseFile(): Promise<void>;
}

function getFailureMessage(error: unknown, t: TFunction): string {
  if (error instanceof HistoryError) {
    const { code, fileName, line, value } = error;
    return t(`csv.errors.${code}`, { fileName, line, value });
  }
  const { code, path, value } =
    error instanceof ImportError ? error : new ImportError('unreadableFile');
  return t(`backup.errors.${code}`, {
    path,
    value,
    maxMegabytes: MAX_IMPORT_MEGABYTES,
    maxServingCount: MAX_SERVING_COUNT,
  });
}

export function ImportFailureStep({ error, onChooseFile }: ImportFailureStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TransferResult
      outcome="error"
      title={t('backup.import.failed')}
      message={getFailureMessage(error, t)}
      action={
        <Button
          label={t('backup.import.chooseFile')}
          icon="folder-open-outline"
          onPress={onChooseFile}
        />
      }
    >
      <Caption weight="medium" color="text" align="center">
        {t('backup.import.nothingChanged')}
      </Caption>
    </TransferResult>
  );
}
