import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupPreviewStep } from '../../components/backup/BackupPreviewStep';
import { HistoryPreviewStep } from '../../components/backup/HistoryPreviewStep';
import { HistoryQuestionStep } from '../../components/backup/HistoryQuestionStep';
import { ImportFailureStep } from '../../components/backup/ImportFailureStep';
import { ImportStartStep } from '../../components/backup/ImportStartStep';
import { BackupSummaryStep, HistorySummaryStep } from '../../components/backup/ImportSummarySteps';
import { TransferProgress } from '../../components/backup/TransferProgress';
import { Screen } from '../../components/ui/Screen';
import { useImportFlow, type ImportFlow } from '../../hooks/useImportFlow';

function renderImportStep({ step, fraction, ...actions }: ImportFlow): ReactNode {
  switch (step.kind) {
    case 'start':
      return <ImportStartStep onChooseFile={actions.chooseFile} />;
    case 'reading':
    case 'writing':
      return <TransferProgress activity={step.kind} fraction={fraction} />;
    case 'question':
      return (
        <HistoryQuestionStep key={step.option} question={step} onAnswer={actions.answerQuestion} />
      );
    case 'backupPreview':
      return <BackupPreviewStep preview={step} onConfirm={actions.confirmBackup} />;
    case 'historyPreview':
      return (
        <HistoryPreviewStep
          preview={step}
          onConfirm={actions.confirmHistory}
          onChooseFile={actions.chooseFile}
        />
      );
    case 'backupSummary':
      return <BackupSummaryStep summary={step.summary} />;
    case 'historySummary':
      return <HistorySummaryStep counts={step.counts} />;
    case 'failure':
      return <ImportFailureStep error={step.error} onChooseFile={actions.chooseFile} />;
  }
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const flow = useImportFlow();
  const isWriting = flow.step.kind === 'writing';
  // Every other screen would wait for the import's transaction, and the summary would be lost.
  usePreventRemove(isWriting, () => undefined);
  return (
    <Screen title={t('backup.import.title')} isBackDisabled={isWriting}>
      {renderImportStep(flow)}
    </Screen>
  );
}
