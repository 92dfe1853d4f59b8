import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import { COUNTED_LISTS } from '../../database/recordCounts';
import type { BackupImportSummary } from '../../services/backup/backupImport';
import { Notice } from '../ui/Notice';
import { CountList } from './CountList';
import { HistoryCountList, type HistoryCountListProps } from './HistoryCountList';
import { RECORD_ICONS } from './recordIcons';
import { TransferResult } from './TransferResult';

const MAX_LISTED_NAME_COUNT = 10;

interface BackupSummaryStepProps {
  summary: BackupImportSummary;
}

function ImportSuccess({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <TransferResult
      outcome="success"
      title={t('backup.import.done')}
      message={t('backup.import.doneMessage')}
    >
      {children}
    </TransferResult>
  );
}

export function BackupSummaryStep({ summary }: BackupSummaryStepProps): ReactNode {
  const { hasChanges, counts, foodsLosingBarcode } = summary;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (!hasChanges) {
    return (
      <TransferResult
        outcome="success"
        title={t('backup.import.unchanged')}
        message={t('backup.import.unchangedMessage')}
      />
    );
  }

  const rows = COUNTED_LISTS.map((list) => ({
    icon: RECORD_ICONS[list],
    title: t(`backup.records.${list}`),
    count: counts[list],
  }));
  const count = foodsLosingBarcode.length;
  const names = foodsLosingBarcode.slice(0, MAX_LISTED_NAME_COUNT).map((food) => food.name);
  if (count > names.length) names.push('…');
  return (
    <ImportSuccess>
      <CountList rows={rows} />
      {count > 0 && (
        <Notice
          tone="warning"
          message={t('backup.import.barcodeConflict', {
            count,
            foodCount: formatNumber(count),
            names: names.join(', '),
          })}
        />
      )}
    </ImportSuccess>
  );
}

export function HistorySummaryStep({ counts }: HistoryCountListProps): ReactNode {
  return (
    <ImportSuccess>
      <HistoryCountList counts={counts} />
    </ImportSuccess>
  );
}
