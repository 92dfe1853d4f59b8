import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { isInRange, MAX_INGREDIENT_COUNT, MAX_TEXT_LENGTHS, NUMBER_RANGES } from '../domain/limits';
import { getAmountRule, type NumberInput, type NumberRule } from '../domain/numberRules';
import { applyRecipe, getRecipePortionGrams, hasPlausibleWeight } from '../domain/recipes';
import type { FoodWithServings, Ingredient, Recipe } from '../domain/types';
import { useFieldSchemas } from './useFieldSchemas';
import { getInitialFood, type FoodFormSource } from './useFoodForm';
import { useValidatedForm, type ValidatedForm } from './useValidatedForm';

export const PORTION_COUNT_RULE: NumberRule = {
  range: NUMBER_RANGES.recipePortionCount,
  fractionDigits: 2,
};

interface RecipeInput {
  ingredients: Ingredient[];
  portionCount: NumberInput;
  cookedWeightGrams: NumberInput;
}

interface RecipeFormInput {
  name: string;
  recipe: RecipeInput;
}

interface RecipeForm extends ValidatedForm<RecipeFormInput, FoodWithServings> {
  ingredients: Ingredient[];
  ingredientsError: string | undefined;
  setIngredients(ingredients: Ingredient[]): void;
  /** Null while the recipe is invalid. */
  previewRecipe: Recipe | null;
}

function useRecipeSchema(foodId: string, weightRule: NumberRule): z.ZodType<Recipe, RecipeInput> {
  const { t } = useTranslation();
  const { formatAmount } = usePreferences().formatter;
  const schemas = useFieldSchemas();
  const portionRange = NUMBER_RANGES.servingAmount;
  return z
    .object({
      ingredients: z
        .array(z.custom<Ingredient>())
        .min(1, t('recipe.noIngredients'))
        .max(MAX_INGREDIENT_COUNT, t('recipe.tooManyIngredients', { max: MAX_INGREDIENT_COUNT }))
        .refine(
          (items) => items.every((item) => item.foodId !== foodId),
          t('recipe.containsItself'),
        ),
      portionCount: schemas.createNumberSchema(PORTION_COUNT_RULE),
      cookedWeightGrams: schemas.createOptionalNumberSchema(weightRule),
    })
    .pipe(
      z
        .custom<Recipe>()
        .refine(hasPlausibleWeight, {
          path: ['cookedWeightGrams'],
          error: t('recipe.weightTooLow'),
        })
        .refine((recipe) => isInRange(getRecipePortionGrams(recipe), portionRange), {
          path: ['portionCount'],
          error: t('recipe.portionTooLarge', { amount: formatAmount(portionRange.max, 'g') }),
        }),
    );
}

export function useRecipeForm(
  source: FoodFormSource,
  initialIngredients: Ingredient[],
): RecipeForm {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { settings, formatter } = usePreferences();
  const { createNameSchema } = useFieldSchemas();
  const [food] = useState(() => getInitialFood(source, generateId));
  // The serving keeps its id, so past entries stay linked to it.
  const [servingId] = useState(() => food.servings[0]?.id ?? generateId());
  const weightRule = getAmountRule('g', settings.unitSystem, NUMBER_RANGES.recipeWeightGrams);
  const recipeSchema = useRecipeSchema(food.id, weightRule);

  const validatedForm = useValidatedForm<RecipeFormInput, FoodWithServings>(
    z
      .object({ name: createNameSchema(MAX_TEXT_LENGTHS.name), recipe: recipeSchema })
      .transform(({ name, recipe }) =>
        applyRecipe({ ...food, name }, recipe, { id: servingId, label: t('recipe.servingLabel') }),
      ),
    {
      name: food.name,
      recipe: {
        ingredients: initialIngredients,
        portionCount: formatter.createNumberInput(
          food.recipe?.portionCount ?? 1,
          PORTION_COUNT_RULE,
        ),
        cookedWeightGrams: formatter.createNumberInput(
          food.recipe?.cookedWeightGrams ?? null,
          weightRule,
        ),
      },
    },
  );
  const { control } = validatedForm.form;
  const { field, fieldState } = useController({ control, name: 'recipe.ingredients' });

  return {
    ...validatedForm,
    ingredients: field.value,
    ingredientsError: fieldState.error?.message,
    setIngredients: field.onChange,
    previewRecipe: recipeSchema.safeParse(useWatch({ control, name: 'recipe' })).data ?? null,
  };
}
