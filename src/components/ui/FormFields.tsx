import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import type { NumberInput } from '../../domain/numberRules';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  /** The field's path in the surrounding `FormProvider`. */
  name: string;
  /** The field that the return key focuses. Without it the key closes the keyboard. */
  nextName?: string;
}

interface BoundField<Value> {
  value: Value;
  setValue(value: Value): void;
  textFieldProps: TextFieldProps;
}

function useBoundField<Value>({ name, nextName, ...props }: FormFieldProps): BoundField<Value> {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name });
  return {
    value: field.value,
    setValue: field.onChange,
    textFieldProps: {
      ref: field.ref,
      errorMessage: fieldState.error?.message,
      enterKeyHint: nextName ? 'next' : 'done',
      // The iOS number pads have no return key, so React Native adds a toolbar with this button.
      inputAccessoryViewButtonLabel: t(nextName ? 'common.next' : 'common.done'),
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: nextName ? () => setFocus(nextName) : undefined,
      ...props,
    },
  };
}

export function FormTextField(props: FormFieldProps): ReactNode {
  const { value, setValue, textFieldProps } = useBoundField<string>(props);
  return <TextField {...textFieldProps} value={value} onChangeText={setValue} />;
}

/** The app's one number field. Its form value is a `NumberInput`; it never rewrites typed text. */
export function FormNumberField(props: FormFieldProps): ReactNode {
  const { value, setValue, textFieldProps } = useBoundField<NumberInput>(props);
  return (
    <TextField
      inputMode="decimal"
      maxLength={MAX_TEXT_LENGTHS.number}
      selectTextOnFocus
      {...textFieldProps}
      value={value.text}
      onChangeText={(text) => setValue({ ...value, text })}
    />
  );
}
