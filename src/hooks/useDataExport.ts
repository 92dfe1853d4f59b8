import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { shareExport, type ExportKind } from '../services/backup/dataExport';
import { useProgressFraction } from './useProgressFraction';
import { useStoreMutation } from './useStoreMutation';
import { useToast } from './useToast';

interface DataExport {
  /** Null unless an export is running. */
  exportFraction: number | null;
  /** Resolves to the names of the shared files, or to null after showing an error toast. */
  startExport(kind: ExportKind): Promise<string[] | null>;
}

export function useDataExport(): DataExport {
  const { t } = useTranslation();
  const { files } = useServices();
  const { language, settings } = usePreferences();
  const { showErrorToast } = useToast();
  const { fraction, reportProgress } = useProgressFraction();
  const [isRunning, setIsRunning] = useState(false);
  const decimalMark = useLocales()[0].decimalSeparator === ',' ? ',' : '.';
  const runExport = useStoreMutation(shareExport, {
    tables: ['backupStatus'],
    isHandledError: () => true,
  });

  async function startExport(kind: ExportKind): Promise<string[] | null> {
    setIsRunning(true);
    await reportProgress(0);
    const result = await runExport({
      kind,
      files,
      csvFormat: { language, unitSystem: settings.unitSystem, decimalMark },
      onProgress: reportProgress,
    });
    setIsRunning(false);
    if (result.isSuccess) return result.value;
    showErrorToast(t('backup.export.failed'));
    return null;
  }

  return { exportFraction: isRunning ? fraction : null, startExport };
}
