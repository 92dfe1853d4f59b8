import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HistoryQuestion, ImportSource } from '../../services/backup/importPreview';
import type { HistoryOptions } from '../../services/csv/history';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { OptionCards } from '../ui/OptionCards';
import { ScreenBody } from '../ui/ScreenBody';

const QUESTIONS = {
  weightUnit: { icon: 'scale-outline', answers: ['kg', 'lb'] },
  dateOrder: { icon: 'calendar-outline', answers: ['dayFirst', 'monthFirst'] },
} as const;

interface HistoryQuestionStepProps {
  question: HistoryQuestion;
  onAnswer(source: ImportSource, answer: HistoryOptions): Promise<void>;
}

export function HistoryQuestionStep({ question, onAnswer }: HistoryQuestionStepProps): ReactNode {
  const { source, option, example } = question;
  const { t } = useTranslation();
  // No answer is preselected, because a wrong one would misstate every row.
  const [answer, setAnswer] = useState<string | null>(null);
  const title = t(`csv.questions.${option}`);
  const choices = QUESTIONS[option].answers.map((value) => ({
    value,
    label: t(`csv.answers.${value}.title`),
    description: t(`csv.answers.${value}.description`),
  }));
  return (
    <ScreenBody
      footer={
        <Button
          label={t('csv.continue')}
          disabled={answer === null}
          onPress={() => onAnswer(source, { [option]: answer })}
        />
      }
    >
      <View>
        <EmptyState
          icon={QUESTIONS[option].icon}
          title={title}
          message={t(`csv.errors.${option}Required`, { value: example })}
        />
      </View>
      <OptionCards<string>
        label={title}
        choices={choices}
        selectedValue={answer}
        onSelect={setAnswer}
      />
    </ScreenBody>
  );
}
