import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../context/TodayContext';
import { getTargetsForDate } from '../../domain/targets';
import { useTargetLabels } from '../../hooks/useTargetLabels';
import { useTargetSets } from '../../hooks/useTargets';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { ProposalRow } from './ProposalRow';

export function TargetsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getKcalTargetLabel, getMacroTargetLabel } = useTargetLabels();
  const targets = getTargetsForDate(useTargetSets() ?? [], useToday());
  return (
    <>
      <SectionLabel title={t('targets.title')} />
      <RowGroup>
        <ListRow
          icon="flame-outline"
          title={t('targets.calories')}
          detail={getKcalTargetLabel(targets)}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('Targets')}
        />
        <ListRow
          icon="pie-chart-outline"
          title={t('targets.macros')}
          detail={getMacroTargetLabel(targets) ?? t('targets.none')}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('Targets')}
        />
        <ProposalRow />
      </RowGroup>
    </>
  );
}
