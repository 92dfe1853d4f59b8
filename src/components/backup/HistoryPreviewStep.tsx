import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import type { HistoryPreview } from '../../services/backup/importPreview';
import type { History } from '../../services/csv/history';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { ScreenBody } from '../ui/ScreenBody';
import { SummaryTile } from '../ui/SummaryTile';
import { HistoryCountList } from './HistoryCountList';
import { SkippedRowList } from './SkippedRowList';

interface HistoryPreviewStepProps {
  preview: HistoryPreview;
  onConfirm(history: History): Promise<void>;
  onChooseFile(): Promise<void>;
}

export function HistoryPreviewStep(props: HistoryPreviewStepProps): ReactNode {
  const { fileName, history, counts } = props.preview;
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const hasChanges =
    counts.addedEntryCount > 0 || counts.replacedEntryCount > 0 || counts.addedWeightCount > 0;
  const hasOverlap =
    counts.duplicateEntryCount > 0 || counts.replacedEntryCount > 0 || counts.keptWeightCount > 0;
  const dates = history.dateRange ? [history.dateRange.startDate, history.dateRange.endDate] : [];
  const dateRangeLabel = [...new Set(dates)]
    .map((date) => formatDate(date, 'monthDayYear'))
    .join(' – ');

  return (
    <ScreenBody
      footer={
        hasChanges ? (
          <Button label={t('csv.confirm')} onPress={() => props.onConfirm(history)} />
        ) : (
          <Button label={t('backup.import.chooseOtherFile')} onPress={props.onChooseFile} />
        )
      }
    >
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={fileName}
          subtitle={dateRangeLabel || undefined}
        />
      </RowGroup>
      <Columns>
        <SummaryTile
          label={t('backup.records.entries')}
          value={formatNumber(history.entries.length)}
        />
        <SummaryTile
          label={t('backup.records.weights')}
          value={formatNumber(history.weights.length)}
        />
      </Columns>
      {hasOverlap && <HistoryCountList counts={counts} />}
      {!hasChanges && (
        <Notice message={t(hasOverlap ? 'backup.import.unchangedMessage' : 'csv.nothingFound')} />
      )}
      {counts.addedEntryCount > 0 && <Notice message={t('csv.quickEntryHint')} />}
      <SkippedRowList rows={history.skippedRows} pickedFileName={fileName} />
    </ScreenBody>
  );
}
