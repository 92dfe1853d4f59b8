import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { isBaseUnitPortion } from '../../domain/portionInput';
import { getPortionAmount } from '../../domain/portions';
import type { PortionForm } from '../../hooks/usePortionForm';
import { ChipGroup } from '../ui/ChipGroup';
import { FormStepper } from '../ui/FormStepper';

interface PortionControlsProps {
  portionForm: PortionForm;
}

/** The serving-size picker and the quantity field. */
export function PortionControls({ portionForm }: PortionControlsProps): ReactNode {
  const { form, baseUnit, units, selectedUnit, quantityRule, portion, selectUnit } = portionForm;
  const { t } = useTranslation();
  const { settings, formatter } = usePreferences();
  const choices = units.map((unit) => ({
    value: unit,
    label: isBaseUnitPortion(unit)
      ? t(`entry.baseUnits.${settings.unitSystem}.${baseUnit}`)
      : formatter.formatPortion(unit, baseUnit),
  }));
  const amountText = portion
    ? `= ${formatter.formatAmount(getPortionAmount(portion), baseUnit)}`
    : undefined;

  return (
    <FormProvider {...form}>
      <ChipGroup
        label={t('entry.servingSize')}
        choices={choices}
        selectedValue={selectedUnit}
        onSelect={selectUnit}
      />
      <FormStepper
        name="quantity"
        label={t('entry.quantity')}
        rule={quantityRule}
        suffix={quantityRule.unit ?? amountText}
      />
    </FormProvider>
  );
}
