import type { ReactNode } from 'react';
import { useFormatter } from '../../context/PreferencesContext';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface CountListProps {
  rows: readonly { icon: IconName; title: string; count: number }[];
}

/** Leaves out the rows whose count is zero. */
export function CountList({ rows }: CountListProps): ReactNode {
  const { formatNumber } = useFormatter();
  const visibleRows = rows.filter((row) => row.count > 0);
  if (visibleRows.length === 0) return null;
  return (
    <RowGroup>
      {visibleRows.map(({ icon, title, count }) => (
        <ListRow
          key={title}
          icon={icon}
          title={title}
          measurement={{ value: formatNumber(count), unit: '' }}
        />
      ))}
    </RowGroup>
  );
}
