import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { normalizeBarcode } from '../domain/barcode';
import { createFoodFromTemplate, createOwnFood, isFoodIncomplete } from '../domain/foods';
import { MAX_TEXT_LENGTHS } from '../domain/limits';
import {
  getAmountRule,
  getNutrientPer100Rule,
  NUMBER_RULES,
  type NumberInput,
} from '../domain/numberRules';
import { buildNutrientsPer100, hasValidMacroSum, mapGramNutrients } from '../domain/nutrients';
import type { BaseUnit, FoodWithServings, Nutrients } from '../domain/types';
import { useFieldSchemas } from './useFieldSchemas';
import { useValidatedForm, type ValidatedForm } from './useValidatedForm';

/** What the form starts from. An edited food may be one that is not stored yet. */
export type FoodFormSource =
  | { mode: 'create'; name?: string; barcode?: string }
  | { mode: 'edit' | 'template'; food: FoodWithServings };

export interface FoodFormInput extends Record<keyof Nutrients, NumberInput> {
  name: string;
  brand: string;
  barcode: string;
  servings: { servingId: string; label: string; amount: NumberInput }[];
  defaultServingId: string | null;
  /** Has no field. It carries the error of the rule that spans the three macros. */
  macroSum?: undefined;
}

interface FoodForm extends ValidatedForm<FoodFormInput, FoodWithServings> {
  baseUnit: BaseUnit;
  changeBaseUnit(baseUnit: BaseUnit): void;
  /** True if the form started from a food without kcal. */
  isSourceIncomplete: boolean;
}

export function getInitialFood(source: FoodFormSource, generateId: () => string): FoodWithServings {
  if (source.mode === 'create') {
    return {
      ...createOwnFood(generateId(), source.name ?? ''),
      externalCode: source.barcode ?? null,
    };
  }
  return source.mode === 'edit' ? source.food : createFoodFromTemplate(source.food, generateId);
}

/** Returns the index of the marked serving; the first one is the fallback if that was removed. */
export function getDefaultServingIndex(
  servings: readonly { servingId: string }[],
  defaultServingId: string | null,
): number {
  const index = servings.findIndex(({ servingId }) => servingId === defaultServingId);
  return Math.max(index, 0);
}

/** An incomplete food may be saved without kcal, unless `requiresKcal` is set. */
export function useFoodForm(source: FoodFormSource, requiresKcal: boolean): FoodForm {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { settings, formatter } = usePreferences();
  const schemas = useFieldSchemas();
  const [food] = useState(() => getInitialFood(source, generateId));
  const [baseUnit, setBaseUnit] = useState(food.baseUnit);
  const isSourceIncomplete = source.mode !== 'create' && isFoodIncomplete(food);
  const nutrientRule = getNutrientPer100Rule(baseUnit);
  const amountRule = getAmountRule(baseUnit, settings.unitSystem);

  const fieldSchema = z.object({
    name: schemas.createNameSchema(MAX_TEXT_LENGTHS.name),
    brand: schemas.createOptionalTextSchema(MAX_TEXT_LENGTHS.brand),
    barcode: z
      .string()
      .trim()
      .refine((text) => text === '' || normalizeBarcode(text), t('foodEdit.invalidBarcode')),
    kcal:
      isSourceIncomplete && !requiresKcal
        ? schemas.createOptionalNumberSchema(NUMBER_RULES.kcal100)
        : schemas.createNumberSchema(NUMBER_RULES.kcal100),
    ...mapGramNutrients(() => schemas.createOptionalNumberSchema(nutrientRule)),
    servings: z.array(
      z.object({
        servingId: z.string(),
        label: schemas.createNameSchema(MAX_TEXT_LENGTHS.servingLabel),
        amount: schemas.createNumberSchema(amountRule),
      }),
    ),
    defaultServingId: z.string().nullable(),
  });

  function buildFood(values: z.output<typeof fieldSchema>): FoodWithServings {
    const defaultIndex = getDefaultServingIndex(values.servings, values.defaultServingId);
    return {
      ...food,
      ...buildNutrientsPer100((nutrient) => values[nutrient]),
      name: values.name,
      brand: values.brand,
      externalCode: normalizeBarcode(values.barcode),
      baseUnit,
      servings: values.servings.map(({ servingId, ...serving }, index) => ({
        ...serving,
        id: servingId,
        foodId: food.id,
        isDefault: index === defaultIndex,
      })),
    };
  }

  const validatedForm = useValidatedForm<FoodFormInput, FoodWithServings>(
    fieldSchema
      .transform(buildFood)
      .refine(hasValidMacroSum, { path: ['macroSum'], error: t('foodEdit.macroSumTooHigh') }),
    {
      name: food.name,
      brand: food.brand ?? '',
      barcode: food.externalCode ?? '',
      kcal: formatter.createNumberInput(food.kcal100, NUMBER_RULES.kcal100),
      ...mapGramNutrients((name) => formatter.createNumberInput(food[`${name}100`], nutrientRule)),
      servings: food.servings.map(({ id, label, amount }) => ({
        servingId: id,
        label,
        amount: formatter.createNumberInput(amount, amountRule),
      })),
      defaultServingId: food.servings.find((serving) => serving.isDefault)?.id ?? null,
    },
    baseUnit !== food.baseUnit,
  );

  function changeBaseUnit(nextBaseUnit: BaseUnit): void {
    if (nextBaseUnit === baseUnit) return;
    // The text "8" now means 8 fl oz instead of 8 oz, so the stored amounts no longer apply.
    const { getValues, setValue } = validatedForm.form;
    getValues('servings').forEach(({ amount }, index) =>
      setValue(`servings.${index}.amount`, { text: amount.text, prefill: null }),
    );
    setBaseUnit(nextBaseUnit);
  }

  return { ...validatedForm, baseUnit, changeBaseUnit, isSourceIncomplete };
}
