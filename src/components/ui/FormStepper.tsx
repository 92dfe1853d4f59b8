import type { ComponentProps, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import { resolveNumberInput, type NumberRule } from '../../domain/numberRules';
import { stepQuantity } from '../../domain/portionInput';
import { FormNumberField } from './FormFields';
import { IconButton } from './IconButton';

const BUTTON_DIAMETER = 56;

interface FormStepperProps extends ComponentProps<typeof FormNumberField> {
  rule: NumberRule;
}

/** A large number field between a minus and a plus button. */
export function FormStepper({ rule, ...fieldProps }: FormStepperProps): ReactNode {
  const { t } = useTranslation();
  const { createNumberInput } = useFormatter();
  const { getValues, setValue } = useFormContext();

  function stepValue(direction: 1 | -1): void {
    const value = resolveNumberInput(getValues(fieldProps.name), rule) ?? 0;
    const input = createNumberInput(stepQuantity(value, direction, rule), rule);
    setValue(fieldProps.name, input, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('common.decrease')}
        diameter={BUTTON_DIAMETER}
        hasSelectionHaptic
        onPress={() => stepValue(-1)}
      />
      <FormNumberField variant="title" isLabelHidden style={styles.field} {...fieldProps} />
      <IconButton
        icon="add"
        label={t('common.increase')}
        diameter={BUTTON_DIAMETER}
        hasSelectionHaptic
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  field: { flex: 1 },
});
