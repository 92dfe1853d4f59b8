import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ANIMATION_DURATION_MS } from '../../constants/layout';
import type { Choice } from '../ui/Choice';
import { OptionCards } from '../ui/OptionCards';
import { StepLayout, type StepTexts } from './StepLayout';

interface ChoiceStepProps<Value> extends StepTexts {
  choices: readonly Choice<Value>[];
  initialValue: Value | undefined;
  onAnswer(value: Value): void;
}

export function ChoiceStep<Value>(props: ChoiceStepProps<Value>): ReactNode {
  const { title, hint, choices, initialValue, onAnswer } = props;
  const [pickedValue, setPickedValue] = useState<Value | null>(null);
  const submitAnswer = useEffectEvent(onAnswer);

  // The delay shows the selection, and keeps a double tap from also answering the next question.
  useEffect(() => {
    if (pickedValue === null) return;
    const timeout = setTimeout(() => submitAnswer(pickedValue), ANIMATION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [pickedValue]);

  return (
    <StepLayout title={title} hint={hint}>
      <OptionCards
        label={title}
        choices={choices}
        selectedValue={pickedValue ?? initialValue ?? null}
        onSelect={setPickedValue}
      />
    </StepLayout>
  );
}
