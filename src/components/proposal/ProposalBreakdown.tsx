import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WEIGHT_GOAL_ICONS } from '../../constants/proposalIcons';
import { useFormatter } from '../../context/PreferencesContext';
import { getWeightGoal } from '../../domain/proposalQuestions';
import type { TargetProposal } from '../../domain/targetProposal';
import { useDialogs } from '../../hooks/useDialogs';
import { useExpenditureLabels } from '../../hooks/useExpenditureLabels';
import type { ExpenditureReport } from '../../services/journal/expenditureReport';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { ExpenditureSheet } from '../weight/ExpenditureSheet';

interface ProposalBreakdownProps {
  proposal: TargetProposal;
  expenditureKcal: number;
  report: ExpenditureReport;
}

/** The expenditure and the pace, which add up to the proposed mean. */
export function ProposalBreakdown(props: ProposalBreakdownProps): ReactNode {
  const { proposal, expenditureKcal, report } = props;
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { openDialog } = useDialogs();
  const { getWeeklyRateLabel, getKcalDifferenceLabel } = useExpenditureLabels();
  const source = report.status === 'estimated' ? 'measured' : 'formula';
  const goal = getWeightGoal(proposal.weeklyChangeKg);
  return (
    <RowGroup>
      <ListRow
        icon="flame-outline"
        title={t('proposal.result.expenditure', { kcal: formatKcal(expenditureKcal) })}
        subtitle={t(`proposal.result.${source}`)}
        trailingIcon="information-circle-outline"
        onPress={() => openDialog(() => <ExpenditureSheet report={report} />)}
      />
      <ListRow
        icon={WEIGHT_GOAL_ICONS[goal]}
        title={t(`proposal.goals.${goal}`)}
        subtitle={goal === 'maintain' ? undefined : getWeeklyRateLabel(proposal.weeklyChangeKg)}
        detail={getKcalDifferenceLabel(expenditureKcal, proposal.meanKcal)}
      />
    </RowGroup>
  );
}
