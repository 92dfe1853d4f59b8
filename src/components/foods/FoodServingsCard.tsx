import type { ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { MAX_SERVING_COUNT } from '../../domain/limits';
import { EMPTY_NUMBER_INPUT } from '../../domain/numberRules';
import type { BaseUnit } from '../../domain/types';
import { getDisplayUnit } from '../../domain/units';
import { getDefaultServingIndex, type FoodFormInput } from '../../hooks/useFoodForm';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Divider } from '../ui/Divider';
import { FormNumberField, FormTextField } from '../ui/FormFields';
import { IconButton } from '../ui/IconButton';
import { RemoveButton } from '../ui/RemoveButton';

interface FoodServingsCardProps {
  baseUnit: BaseUnit;
}

export function FoodServingsCard({ baseUnit }: FoodServingsCardProps): ReactNode {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { settings } = usePreferences();
  const { fields, append, remove } = useFieldArray<FoodFormInput>({ name: 'servings' });
  const { field: defaultField } = useController<FoodFormInput, 'defaultServingId'>({
    name: 'defaultServingId',
  });
  const defaultIndex = getDefaultServingIndex(fields, defaultField.value);

  function addServing(): void {
    append(
      { servingId: generateId(), label: '', amount: EMPTY_NUMBER_INPUT },
      { focusName: `servings.${fields.length}.label` },
    );
  }

  return (
    <Card
      title={t('foodEdit.servings')}
      accessory={
        <IconButton
          icon="add"
          label={t('foodEdit.addServing')}
          disabled={fields.length >= MAX_SERVING_COUNT}
          onPress={addServing}
        />
      }
      style={styles.card}
    >
      {fields.length === 0 && <Caption style={styles.hint}>{t('foodEdit.noServings')}</Caption>}
      {fields.map(({ id, servingId }, index) => (
        <View key={id} style={styles.serving}>
          <Divider />
          <Columns>
            <FormTextField
              name={`servings.${index}.label`}
              nextName={`servings.${index}.amount`}
              label={t('foodEdit.servingName')}
              placeholder={t('foodEdit.servingNamePlaceholder')}
              autoCapitalize="none"
            />
            <FormNumberField
              name={`servings.${index}.amount`}
              label={t('foodEdit.servingAmount')}
              suffix={getDisplayUnit(baseUnit, settings.unitSystem)}
            />
          </Columns>
          <View style={styles.actions}>
            <Button
              role="radio"
              aria-checked={index === defaultIndex}
              label={t('foodEdit.defaultServing')}
              icon={index === defaultIndex ? 'radio-button-on' : 'radio-button-off'}
              variant="plain"
              size="compact"
              hasSelectionHaptic
              onPress={() => defaultField.onChange(servingId)}
              style={styles.defaultButton}
            />
            <RemoveButton label={t('foodEdit.removeServing')} onPress={() => remove(index)} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  hint: { paddingBottom: SPACING.sm },
  serving: { gap: SPACING.sm },
  actions: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -SPACING.sm },
  defaultButton: { paddingHorizontal: 0 },
});
