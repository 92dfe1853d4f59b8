import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportChoiceStep } from '../../components/backup/ExportChoiceStep';
import { ExportSummaryStep } from '../../components/backup/ExportSummaryStep';
import { TransferProgress } from '../../components/backup/TransferProgress';
import { Screen } from '../../components/ui/Screen';
import { useDataExport } from '../../hooks/useDataExport';
import type { ExportKind } from '../../services/backup/dataExport';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { exportFraction, startExport } = useDataExport();
  const [kind, setKind] = useState<ExportKind>('backup');
  const [fileNames, setFileNames] = useState<string[] | null>(null);

  function renderExportStep(): ReactNode {
    if (fileNames) return <ExportSummaryStep fileNames={fileNames} />;
    if (exportFraction !== null)
      return <TransferProgress activity="exporting" fraction={exportFraction} />;
    return (
      <ExportChoiceStep
        kind={kind}
        onSelect={setKind}
        onExport={async () => setFileNames(await startExport(kind))}
      />
    );
  }

  return <Screen title={t('backup.export.title')}>{renderExportStep()}</Screen>;
}
