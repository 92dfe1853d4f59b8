import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MACROS, type MealSlot } from '../../domain/types';
import type { QuickEntryForm } from '../../hooks/useQuickEntryForm';
import { NutrientFields } from '../foods/NutrientFields';
import { FormNumberField, FormTextField } from '../ui/FormFields';
import { MealSlotFields } from './MealSlotFields';

interface QuickEntryFieldsProps {
  form: QuickEntryForm['form'];
  slot: MealSlot;
  hasAutoFocus?: boolean;
  onSlotChange(slot: MealSlot): void;
}

export function QuickEntryFields(props: QuickEntryFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormProvider {...props.form}>
      <FormNumberField
        name="kcal"
        nextName="label"
        label={t('common.nutrients.kcal')}
        suffix="kcal"
        variant="title"
        autoFocus={props.hasAutoFocus}
      />
      <FormTextField
        name="label"
        nextName="protein"
        label={t('entry.label')}
        placeholder={t('entry.labelPlaceholder')}
      />
      <NutrientFields nutrients={MACROS} />
      <MealSlotFields slot={props.slot} onChange={props.onSlotChange} />
    </FormProvider>
  );
}
