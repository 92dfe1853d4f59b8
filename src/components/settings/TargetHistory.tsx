import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import type { TargetSet } from '../../domain/types';
import { useTargetLabels } from '../../hooks/useTargetLabels';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';

interface TargetHistoryProps {
  targetSets: readonly TargetSet[];
}

export function TargetHistory({ targetSets }: TargetHistoryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { getKcalTargetLabel, getMacroTargetLabel } = useTargetLabels();
  if (targetSets.length === 0) return null;

  return (
    <>
      <Notice message={t('targets.historyHint')} />
      <SectionLabel title={t('targets.history')} />
      <RowGroup>
        {[...targetSets].reverse().map((targetSet) => (
          <ListRow
            key={targetSet.effectiveFrom}
            title={t('targets.effectiveFrom', {
              date: formatDate(targetSet.effectiveFrom, 'monthDayYear'),
            })}
            subtitle={getMacroTargetLabel(targetSet)}
            detail={getKcalTargetLabel(targetSet)}
          />
        ))}
      </RowGroup>
    </>
  );
}
