import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WEIGHT_GOAL_ICONS } from '../../constants/proposalIcons';
import { useFormatter } from '../../context/PreferencesContext';
import type { ExpenditureEstimate } from '../../domain/expenditure';
import { getWeightGoal } from '../../domain/proposalQuestions';
import {
  hasWeekdayPattern,
  MIN_BODY_MASS_INDEX,
  PROPOSAL_KCAL_RANGE,
  proposeTargets,
  type ProposalInput,
} from '../../domain/targetProposal';
import type { Targets } from '../../domain/types';
import { useExpenditureLabels } from '../../hooks/useExpenditureLabels';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';
import { saveProposal } from '../../services/journal/proposalWrites';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { ScreenBody } from '../ui/ScreenBody';
import { ProposalRings } from './ProposalRings';
import { StepLayout } from './StepLayout';
import { WeekdayPatternCard } from './WeekdayPatternCard';

interface ProposalResultProps {
  /** Null if the questions ended early, which they do for someone under 18. */
  input: ProposalInput | null;
  /** The measured expenditure that `input` is based on. */
  estimate: ExpenditureEstimate | null;
  currentTargetsKcal: readonly number[];
  onClose(): void;
}

export function ProposalResult(props: ProposalResultProps): ReactNode {
  const { input, estimate, currentTargetsKcal, onClose } = props;
  const { t } = useTranslation();
  const { formatKcal, formatNumber } = useFormatter();
  const { getRangeLabel, getWeeklyRateLabel, getKcalDifferenceLabel } = useExpenditureLabels();
  const { showSuccessToast } = useToast();
  const storeProposal = useStoreMutation(saveProposal, { tables: ['targetSets', 'settings'] });
  const [isPatternKept, setIsPatternKept] = useState(true);
  const proposal = input && proposeTargets(input, isPatternKept ? currentTargetsKcal : []);

  async function confirmProposal(targets: Targets, heightCm: number): Promise<void> {
    if (!(await storeProposal({ targets, heightCm })).isSuccess) return;
    showSuccessToast(t('targets.saved'));
    onClose();
  }

  if (!proposal) {
    return (
      <ScreenBody footer={<Button label={t('common.close')} onPress={onClose} />}>
        <EmptyState
          icon="heart-outline"
          title={t('proposal.underage.title')}
          message={t('proposal.underage.message')}
        />
      </ScreenBody>
    );
  }

  const { targets, meanKcal, weeklyChangeKg, limit } = proposal;
  const goal = getWeightGoal(weeklyChangeKg);
  return (
    <StepLayout
      title={t('proposal.result.title')}
      footer={
        <Button
          label={t('proposal.result.confirm')}
          onPress={() => confirmProposal(targets, input.heightCm)}
        />
      }
    >
      {limit && (
        <Notice
          tone="warning"
          message={t(`proposal.limits.${limit}`, {
            minKcal: formatKcal(PROPOSAL_KCAL_RANGE.min),
            maxKcal: formatKcal(PROPOSAL_KCAL_RANGE.max),
            minBodyMassIndex: formatNumber(MIN_BODY_MASS_INDEX, 1),
          })}
        />
      )}
      <ProposalRings proposal={proposal} expenditureKcal={input.expenditureKcal} />
      <RowGroup>
        <ListRow
          icon="flame-outline"
          title={t('expenditure.title')}
          subtitle={
            estimate
              ? t('proposal.result.measured', { range: getRangeLabel(estimate) })
              : t('proposal.result.formula')
          }
          detail={formatKcal(input.expenditureKcal)}
        />
        <ListRow
          icon={WEIGHT_GOAL_ICONS[goal]}
          title={t(`proposal.goals.${goal}`)}
          subtitle={goal === 'maintain' ? undefined : getWeeklyRateLabel(weeklyChangeKg)}
          detail={getKcalDifferenceLabel(input.expenditureKcal, meanKcal)}
        />
      </RowGroup>
      {hasWeekdayPattern(currentTargetsKcal) && (
        <WeekdayPatternCard
          targetsKcal={targets.targetsKcal}
          isKept={isPatternKept}
          onChange={setIsPatternKept}
        />
      )}
      <Notice message={t('proposal.result.disclaimer')} />
    </StepLayout>
  );
}
