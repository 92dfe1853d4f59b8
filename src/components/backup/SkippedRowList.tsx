import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import { groupByKey } from '../../domain/collections';
import type { SkippedRow } from '../../services/csv/history';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';

const INITIAL_LINE_COUNT = 8;
const LINES_PER_PAGE = 200;

interface SkippedRowListProps {
  rows: readonly SkippedRow[];
  /** The rows of an archive also show the name of their file. */
  pickedFileName: string;
}

/** All `rows` have the same file and reason. */
function SkipReasonRow({ rows, pickedFileName }: SkippedRowListProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT);
  const [firstRow] = rows;
  if (!firstRow) return null;

  const lines = rows
    .slice(0, visibleCount)
    .map((row) => row.line)
    .join(', ');
  const hasHiddenLines = rows.length > visibleCount;
  const linesLabel = hasHiddenLines
    ? t('csv.linesAndMore', { lines, hiddenCount: formatNumber(rows.length - visibleCount) })
    : t('csv.lines', { lines, count: rows.length });
  return (
    <ListRow
      title={t(`csv.skipReasons.${firstRow.reason}`)}
      subtitle={
        firstRow.fileName === pickedFileName ? linesLabel : `${firstRow.fileName} · ${linesLabel}`
      }
      trailingIcon={hasHiddenLines ? 'chevron-down' : undefined}
      onPress={hasHiddenLines ? () => setVisibleCount(visibleCount + LINES_PER_PAGE) : undefined}
    />
  );
}

/** Groups by reason, so that thousands of exercise rows cannot hide one unreadable meal. */
export function SkippedRowList({ rows, pickedFileName }: SkippedRowListProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (rows.length === 0) return null;
  const groups = groupByKey(rows, (row) => `${row.reason} ${row.fileName}`);
  return (
    <>
      <SectionLabel
        title={t('csv.skippedRows', { count: rows.length, rowCount: formatNumber(rows.length) })}
      />
      <RowGroup>
        {[...groups].map(([key, groupRows]) => (
          <SkipReasonRow key={key} rows={groupRows} pickedFileName={pickedFileName} />
        ))}
      </RowGroup>
    </>
  );
}
