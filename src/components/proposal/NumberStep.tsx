import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useServices } from '../../context/ServicesContext';
import { Button } from '../ui/Button';
import { StepLayout, type StepTexts } from './StepLayout';

interface NumberStepProps<Input, Output> extends StepTexts, PropsWithChildren {
  schema: z.ZodType<Output, Input>;
  initialValues: NoInfer<DefaultValues<Input>>;
  onAnswer(values: Output): void;
}

/** It has no discard guard, unlike `useValidatedForm`: "back" returns to the previous question. */
export function NumberStep<Input extends FieldValues, Output>(
  props: NumberStepProps<Input, Output>,
): ReactNode {
  const { title, hint, schema, initialValues, onAnswer, children } = props;
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initialValues });
  const submitAnswer = form.handleSubmit(onAnswer, () => playHaptic('warning'));
  return (
    <StepLayout
      title={title}
      hint={hint}
      footer={<Button label={t('proposal.continue')} onPress={submitAnswer} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </StepLayout>
  );
}
