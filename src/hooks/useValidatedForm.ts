import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useServices } from '../context/ServicesContext';
import { useDiscardGuard } from './useDiscardGuard';

export interface ValidatedForm<Input extends FieldValues, Output> {
  /** Spread it on `FormProvider`, above the form's fields. */
  form: UseFormReturn<Input, unknown, Output>;
  /** Validates the fields, then calls `onValid` or focuses the first invalid field. */
  submitForm(onValid: (values: Output) => unknown): Promise<void>;
  /** Call after a successful save, before navigating away. */
  allowLeaving(): void;
}

/**
 * A form that validates with `schema` and asks before its changes are discarded.
 * `hasOtherChanges` reports unsaved state that the screen keeps outside the form's fields.
 */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  initialValues: NoInfer<DefaultValues<Input>>,
  hasOtherChanges: boolean = false,
): ValidatedForm<Input, Output> {
  const { playHaptic } = useServices();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initialValues });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty || hasOtherChanges);
  return {
    form,
    allowLeaving,
    async submitForm(onValid) {
      await form.handleSubmit(onValid, () => playHaptic('warning'))();
    },
  };
}
