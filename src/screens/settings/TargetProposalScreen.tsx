import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProposalResult } from '../../components/proposal/ProposalResult';
import { QuestionStep } from '../../components/proposal/QuestionStep';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { LinearProgress } from '../../components/ui/LinearProgress';
import { Screen } from '../../components/ui/Screen';
import { usePreferences } from '../../context/PreferencesContext';
import { useToday } from '../../context/TodayContext';
import {
  buildProposalInput,
  listQuestions,
  type ProposalAnswers,
} from '../../domain/proposalQuestions';
import { getTargetsForDate } from '../../domain/targets';
import { useExpenditureReport } from '../../hooks/useExpenditureReport';
import { useStepNavigation } from '../../hooks/useStepNavigation';
import { useTargetSets } from '../../hooks/useTargets';
import { useWeightAsOf } from '../../hooks/useWeightQueries';
import type { ExpenditureReport } from '../../services/journal/expenditureReport';

interface ProposalStepsProps {
  report: ExpenditureReport;
  latestWeightKg: number | undefined;
  currentTargetsKcal: readonly number[];
}

function ProposalSteps(props: ProposalStepsProps): ReactNode {
  const { report, latestWeightKg, currentTargetsKcal } = props;
  const { t } = useTranslation();
  const { settings } = usePreferences();
  const { stepIndex, showNextStep, closeScreen } = useStepNavigation();
  // The answers exist only in this state, so they end with the screen.
  const [answers, setAnswers] = useState<ProposalAnswers>({
    heightCm: settings.heightCm ?? undefined,
    weightKg: latestWeightKg,
  });
  const measuredKcal = report.status === 'estimated' ? report.estimate.kcalPerDay : undefined;
  const questions = listQuestions(answers, measuredKcal !== undefined);
  const question = questions[stepIndex];
  const progress = { current: stepIndex + 1, total: questions.length + 1 };

  function recordAnswer(answer: ProposalAnswers): void {
    setAnswers({ ...answers, ...answer });
    showNextStep();
  }

  return (
    <Screen
      title={
        <LinearProgress
          label={t('proposal.progress', progress)}
          fraction={progress.current / progress.total}
        />
      }
      action={<HeaderButton icon="close" label={t('common.cancel')} onPress={closeScreen} />}
    >
      {question ? (
        <QuestionStep
          key={question}
          question={question}
          answers={answers}
          onAnswer={recordAnswer}
        />
      ) : (
        <ProposalResult
          input={buildProposalInput(answers, settings, measuredKcal)}
          report={report}
          currentTargetsKcal={currentTargetsKcal}
          onClose={closeScreen}
        />
      )}
    </Screen>
  );
}

/** "Help me choose". It keeps the date on which it opened, so that midnight resets no answer. */
export function TargetProposalScreen(): ReactNode {
  const [date] = useState(useToday());
  const report = useExpenditureReport(date);
  const latestWeight = useWeightAsOf(date);
  const targetSets = useTargetSets();
  if (!report || latestWeight === undefined || !targetSets) return <Screen title={null} />;
  return (
    <ProposalSteps
      report={report}
      latestWeightKg={latestWeight?.weightKg}
      currentTargetsKcal={getTargetsForDate(targetSets, date).targetsKcal}
    />
  );
}
