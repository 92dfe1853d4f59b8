import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { usePreferences } from '../context/PreferencesContext';
import { resolveNumberInput, type NumberInput, type NumberRule } from '../domain/numberRules';
import {
  getQuantityRule,
  hasSameUnit,
  isBaseUnitPortion,
  listPortionUnits,
} from '../domain/portionInput';
import { getPortionAmount } from '../domain/portions';
import type { BaseUnit, Portion, Serving } from '../domain/types';
import { useFieldSchemas } from './useFieldSchemas';
import { useValidatedForm, type ValidatedForm } from './useValidatedForm';

export interface PortionFormOptions {
  baseUnit: BaseUnit;
  servings: readonly Serving[];
  initialPortion: Portion;
  /** True if the sheet has unsaved changes outside this form. */
  hasOtherChanges?: boolean;
}

export interface PortionForm extends ValidatedForm<{ quantity: NumberInput }, Portion> {
  baseUnit: BaseUnit;
  units: Portion[];
  selectedUnit: Portion;
  quantityRule: NumberRule;
  /** Null while the quantity is invalid. */
  portion: Portion | null;
  selectUnit(unit: Portion): void;
}

export function usePortionForm(options: PortionFormOptions): PortionForm {
  const { baseUnit, servings, initialPortion, hasOtherChanges } = options;
  const { settings, formatter } = usePreferences();
  const { createNumberSchema } = useFieldSchemas();
  const [units] = useState(() => listPortionUnits(servings, initialPortion));
  const [initialUnit] = useState(
    () => units.find((unit) => hasSameUnit(unit, initialPortion)) ?? initialPortion,
  );
  const [selectedUnit, setSelectedUnit] = useState(initialUnit);
  const quantityRule = getQuantityRule(selectedUnit, baseUnit, settings.unitSystem);

  const validatedForm = useValidatedForm(
    z
      .object({ quantity: createNumberSchema(quantityRule) })
      .transform(({ quantity }) => ({ ...selectedUnit, quantity })),
    { quantity: formatter.createNumberInput(initialPortion.quantity, quantityRule) },
    hasOtherChanges || selectedUnit !== initialUnit,
  );
  const { control, setValue } = validatedForm.form;
  const input = useWatch({ control, name: 'quantity' });
  const quantity = resolveNumberInput(input, quantityRule);
  const portion = quantity === null ? null : { ...selectedUnit, quantity };

  /** Typed text stays. A prefilled quantity becomes one serving, or the same amount in g or ml. */
  function getInputForUnit(unit: Portion): NumberInput {
    if (input.prefill?.text !== input.text) return { text: input.text, prefill: null };
    const nextQuantity = isBaseUnitPortion(unit) && portion ? getPortionAmount(portion) : 1;
    const nextRule = getQuantityRule(unit, baseUnit, settings.unitSystem);
    return formatter.createNumberInput(nextQuantity, nextRule);
  }

  function selectUnit(unit: Portion): void {
    if (unit === selectedUnit) return;
    setValue('quantity', getInputForUnit(unit), { shouldDirty: true });
    setSelectedUnit(unit);
  }

  return { ...validatedForm, baseUnit, units, selectedUnit, quantityRule, portion, selectUnit };
}
