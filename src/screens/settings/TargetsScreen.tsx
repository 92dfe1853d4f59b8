import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TargetHistory } from '../../components/settings/TargetHistory';
import { TargetsEditor } from '../../components/settings/TargetsEditor';
import { Screen } from '../../components/ui/Screen';
import { useToday } from '../../context/TodayContext';
import { getTargetsForDate } from '../../domain/targets';
import { useTargetSets } from '../../hooks/useTargets';

export function TargetsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const targetSets = useTargetSets();
  return (
    <Screen title={t('targets.title')}>
      {targetSets && (
        // Confirming a proposal changes the key, which restarts the form from the new targets.
        <TargetsEditor
          key={targetSets.at(-1)?.updatedAt}
          initialTargets={getTargetsForDate(targetSets, today)}
        >
          <TargetHistory targetSets={targetSets} />
        </TargetsEditor>
      )}
    </Screen>
  );
}
