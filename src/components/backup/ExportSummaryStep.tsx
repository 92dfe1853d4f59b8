import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { TransferResult } from './TransferResult';

interface ExportSummaryStepProps {
  fileNames: readonly string[];
}

export function ExportSummaryStep({ fileNames }: ExportSummaryStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TransferResult
      outcome="success"
      title={t('backup.export.done')}
      message={t('backup.export.reminder')}
    >
      <RowGroup>
        {fileNames.map((fileName) => (
          <ListRow key={fileName} icon="document-text-outline" title={fileName} />
        ))}
      </RowGroup>
      {fileNames.length > 1 && <Notice tone="warning" message={t('backup.export.parts')} />}
    </TransferResult>
  );
}
