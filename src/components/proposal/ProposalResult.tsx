import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import {
  hasWeekdayPattern,
  MIN_BODY_MASS_INDEX,
  PROPOSAL_KCAL_RANGE,
  proposeTargets,
  type ProposalInput,
} from '../../domain/targetProposal';
import type { Targets } from '../../domain/types';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';
import type { ExpenditureReport } from '../../services/journal/expenditureReport';
import { saveProposal } from '../../services/journal/proposalWrites';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { ScreenBody } from '../ui/ScreenBody';
import { ProposalBreakdown } from './ProposalBreakdown';
import { ProposalRings } from './ProposalRings';
import { StepLayout } from './StepLayout';
import { WeekdayPatternCard } from './WeekdayPatternCard';

interface ProposalResultProps {
  /** Null if the questions ended early, which they do for someone under 18. */
  input: ProposalInput | null;
  report: ExpenditureReport;
  currentTargetsKcal: readonly number[];
  onClose(): void;
}

export function ProposalResult(props: ProposalResultProps): ReactNode {
  const { input, report, currentTargetsKcal, onClose } = props;
  const { t } = useTranslation();
  const { formatKcal, formatNumber } = useFormatter();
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

  const { targets, limit } = proposal;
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
      <ProposalBreakdown
        proposal={proposal}
        expenditureKcal={input.expenditureKcal}
        report={report}
      />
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
