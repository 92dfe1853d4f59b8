import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { BASE_UNITS, GRAM_NUTRIENTS, type BaseUnit } from '../../domain/types';
import type { FoodFormInput } from '../../hooks/useFoodForm';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { FormNumberField } from '../ui/FormFields';
import { SegmentedControl } from '../ui/SegmentedControl';
import { NutrientFields } from './NutrientFields';

interface FoodNutrientsCardProps {
  baseUnit: BaseUnit;
  onBaseUnitChange(baseUnit: BaseUnit): void;
}

export function FoodNutrientsCard(props: FoodNutrientsCardProps): ReactNode {
  const { baseUnit, onBaseUnitChange } = props;
  const { t } = useTranslation();
  const { settings, formatter } = usePreferences();
  const { errors } = useFormState<FoodFormInput>();
  return (
    <Card
      title={t('foodEdit.nutrients')}
      accessory={
        <SegmentedControl
          isCompact
          label={t('foodEdit.baseUnit')}
          choices={BASE_UNITS.map((unit) => ({
            value: unit,
            label: t('foodEdit.per100', { unit }),
          }))}
          selectedValue={baseUnit}
          onSelect={onBaseUnitChange}
        />
      }
    >
      {settings.unitSystem === 'imperial' && (
        <Caption>
          {t('foodEdit.per100Imperial', {
            unit: baseUnit,
            amount: formatter.formatAmount(100, baseUnit),
          })}
        </Caption>
      )}
      <FormNumberField
        name="kcal"
        nextName="protein"
        label={t('common.nutrients.kcal')}
        suffix="kcal"
      />
      <NutrientFields nutrients={GRAM_NUTRIENTS} />
      <FieldError message={errors.macroSum?.message} />
    </Card>
  );
}
