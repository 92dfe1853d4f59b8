import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryImportCounts } from '../../services/csv/historyImport';
import { CountList } from './CountList';
import { RECORD_ICONS } from './recordIcons';

const COUNT_ROWS = [
  { key: 'addedEntryCount', icon: RECORD_ICONS.entries },
  { key: 'replacedEntryCount', icon: 'refresh-outline' },
  { key: 'addedWeightCount', icon: RECORD_ICONS.weights },
  { key: 'duplicateEntryCount', icon: 'checkmark-done-outline' },
  { key: 'keptWeightCount', icon: 'checkmark-done-outline' },
] as const;

export interface HistoryCountListProps {
  counts: HistoryImportCounts;
}

export function HistoryCountList({ counts }: HistoryCountListProps): ReactNode {
  const { t } = useTranslation();
  const rows = COUNT_ROWS.map(({ key, icon }) => ({
    icon,
    title: t(`csv.counts.${key}`),
    count: counts[key],
  }));
  return <CountList rows={rows} />;
}
