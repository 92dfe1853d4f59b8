import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { ALL_TABLES } from '../database/tables';
import {
  importBackup,
  type BackupImportSummary,
  type ImportMode,
} from '../services/backup/backupImport';
import type { ExportFile } from '../services/backup/exportFormat';
import {
  previewImport,
  readImportSource,
  type ImportPreview,
  type ImportSource,
} from '../services/backup/importPreview';
import { runImport } from '../services/backup/importRunner';
import type { History, HistoryOptions } from '../services/csv/history';
import { importHistory, type HistoryImportCounts } from '../services/csv/historyImport';
import type { Store } from '../services/Store';
import { useProgressFraction } from './useProgressFraction';
import { useStoreMutation } from './useStoreMutation';

type ImportStep =
  | { kind: 'start' | 'reading' | 'writing' }
  | ImportPreview
  | { kind: 'backupSummary'; summary: BackupImportSummary }
  | { kind: 'historySummary'; counts: HistoryImportCounts }
  | { kind: 'failure'; error: unknown };

/** Imports, and returns the step that shows the summary. */
type ImportOperation = (store: Store) => Promise<ImportStep>;

export interface ImportFlow {
  step: ImportStep;
  fraction: number;
  chooseFile(): Promise<void>;
  answerQuestion(source: ImportSource, answer: HistoryOptions): Promise<void>;
  confirmBackup(file: ExportFile, mode: ImportMode): Promise<void>;
  confirmHistory(history: History): Promise<void>;
}

export function useImportFlow(): ImportFlow {
  const { database } = useStore();
  const { files, playHaptic } = useServices();
  const { fraction, reportProgress } = useProgressFraction();
  const [step, setStep] = useState<ImportStep>({ kind: 'start' });
  const runOperation = useStoreMutation((store, operation: ImportOperation) => operation(store), {
    tables: ALL_TABLES,
    isHandledError: () => true,
  });

  function showFailure(error: unknown): void {
    playHaptic('warning');
    setStep({ kind: 'failure', error });
  }

  async function showPreview(readSource: () => Promise<ImportSource>): Promise<void> {
    setStep({ kind: 'reading' });
    await reportProgress(0);
    try {
      setStep(await previewImport(database, await readSource(), reportProgress));
    } catch (error) {
      showFailure(error);
    }
  }

  async function writeImport(operation: ImportOperation): Promise<void> {
    setStep({ kind: 'writing' });
    await reportProgress(0);
    const result = await runOperation(operation);
    if (!result.isSuccess) return showFailure(result.error);
    playHaptic('success');
    setStep(result.value);
  }

  return {
    step,
    fraction,
    async chooseFile() {
      const pickedFile = await files.pickFile().catch(showFailure);
      if (pickedFile) await showPreview(() => readImportSource(files, pickedFile));
    },
    answerQuestion: (source, answer) =>
      showPreview(async () => ({ ...source, options: { ...source.options, ...answer } })),
    confirmBackup: (file, mode) =>
      writeImport(async (store) => ({
        kind: 'backupSummary',
        summary: await importBackup(store, file, mode, reportProgress),
      })),
    confirmHistory: (history) =>
      writeImport(async (store) => ({
        kind: 'historySummary',
        counts: await runImport(
          store,
          (transactionStore, onProgress) => importHistory(transactionStore, history, onProgress),
          reportProgress,
        ),
      })),
  };
}
