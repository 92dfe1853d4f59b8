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
        <TargetsEditor initialTargets={getTargetsForDate(targetSets, today)}>
          <TargetHistory targetSets={targetSets} />
        </TargetsEditor>
      )}
    </Screen>
  );
}
