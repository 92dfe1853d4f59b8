import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  ACTIVITY_ICONS,
  PACE_ICONS,
  SEX_ICONS,
  WEIGHT_GOAL_ICONS,
} from '../../constants/proposalIcons';
import { useFormatter, usePreferences } from '../../context/PreferencesContext';
import { ACTIVITY_LEVELS, SEXES } from '../../domain/energyRequirement';
import { getBodyWeightRule, NUMBER_RULES } from '../../domain/numberRules';
import {
  getWeeklyChangeKg,
  listPaces,
  WEIGHT_GOALS,
  type ProposalAnswers,
  type Question,
} from '../../domain/proposalQuestions';
import { useExpenditureLabels } from '../../hooks/useExpenditureLabels';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useHeightFormat } from '../../hooks/useHeightFormat';
import { HeightFields, MAIN_FIELD_PROPS } from '../settings/HeightFields';
import { FormNumberField } from '../ui/FormFields';
import { ChoiceStep } from './ChoiceStep';
import { NumberStep } from './NumberStep';

interface QuestionStepProps {
  question: Question;
  answers: ProposalAnswers;
  onAnswer(answer: ProposalAnswers): void;
}

export function QuestionStep({ question, answers, onAnswer }: QuestionStepProps): ReactNode {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences().settings;
  const { createNumberInput, createWeightInput, weightUnit } = useFormatter();
  const { createNumberSchema } = useFieldSchemas();
  const { createHeightInput, createHeightSchema } = useHeightFormat();
  const { getWeeklyRateLabel } = useExpenditureLabels();
  const texts = {
    title: t(`proposal.questions.${question}`),
    hint: t(`proposal.hints.${question}`),
  };

  switch (question) {
    case 'sex':
      return (
        <ChoiceStep
          {...texts}
          choices={SEXES.map((value) => ({
            value,
            icon: SEX_ICONS[value],
            label: t(`proposal.sexes.${value}`),
            description: value === 'unspecified' ? t('proposal.unspecifiedSexHint') : undefined,
          }))}
          initialValue={answers.sex}
          onAnswer={(sex) => onAnswer({ sex })}
        />
      );
    case 'age':
      return (
        <NumberStep
          {...texts}
          schema={z.object({ ageYears: createNumberSchema(NUMBER_RULES.ageYears) })}
          initialValues={{
            ageYears: createNumberInput(answers.ageYears ?? null, NUMBER_RULES.ageYears),
          }}
          onAnswer={onAnswer}
        >
          <FormNumberField
            {...MAIN_FIELD_PROPS}
            name="ageYears"
            inputMode="numeric"
            label={t('proposal.age')}
            suffix={t('proposal.years')}
          />
        </NumberStep>
      );
    case 'height':
      return (
        <NumberStep
          {...texts}
          schema={createHeightSchema(answers.heightCm ?? null)}
          initialValues={createHeightInput(answers.heightCm ?? null)}
          onAnswer={({ heightCm }) => onAnswer({ heightCm })}
        >
          <HeightFields />
        </NumberStep>
      );
    case 'weight':
      return (
        <NumberStep
          {...texts}
          schema={z.object({ weightKg: createNumberSchema(getBodyWeightRule(unitSystem)) })}
          initialValues={{ weightKg: createWeightInput(answers.weightKg ?? null) }}
          onAnswer={onAnswer}
        >
          <FormNumberField
            {...MAIN_FIELD_PROPS}
            name="weightKg"
            label={t('proposal.weight')}
            suffix={weightUnit}
          />
        </NumberStep>
      );
    case 'activity':
      return (
        <ChoiceStep
          {...texts}
          choices={ACTIVITY_LEVELS.map((value) => ({
            value,
            icon: ACTIVITY_ICONS[value],
            label: t(`proposal.activities.${value}.label`),
            description: t(`proposal.activities.${value}.description`),
          }))}
          initialValue={answers.activityLevel}
          onAnswer={(activityLevel) => onAnswer({ activityLevel })}
        />
      );
    case 'goal':
      return (
        <ChoiceStep
          {...texts}
          choices={WEIGHT_GOALS.map((value) => ({
            value,
            icon: WEIGHT_GOAL_ICONS[value],
            label: t(`proposal.goals.${value}`),
          }))}
          initialValue={answers.goal}
          onAnswer={(goal) => onAnswer({ goal })}
        />
      );
    case 'pace':
      return (
        <ChoiceStep
          {...texts}
          choices={listPaces(answers, unitSystem).map((pace) => ({
            value: pace,
            icon: PACE_ICONS[pace],
            label: t(`proposal.paces.${pace}`),
            description: getWeeklyRateLabel(getWeeklyChangeKg({ ...answers, pace }, unitSystem)),
          }))}
          initialValue={answers.pace}
          onAnswer={(pace) => onAnswer({ pace })}
        />
      );
  }
}
