import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { sumIngredientGrams } from '../../domain/recipes';
import type { Ingredient } from '../../domain/types';
import { getDisplayUnit } from '../../domain/units';
import { PORTION_COUNT_RULE } from '../../hooks/useRecipeForm';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { FormNumberField } from '../ui/FormFields';
import { FormStepper } from '../ui/FormStepper';

interface RecipeYieldCardProps {
  ingredients: readonly Ingredient[];
}

export function RecipeYieldCard({ ingredients }: RecipeYieldCardProps): ReactNode {
  const { t } = useTranslation();
  const { settings, formatter } = usePreferences();
  const amount = formatter.formatAmount(sumIngredientGrams(ingredients), 'g');
  return (
    <Card title={t('recipe.portions')}>
      <FormStepper
        name="recipe.portionCount"
        nextName="recipe.cookedWeightGrams"
        label={t('recipe.portions')}
        rule={PORTION_COUNT_RULE}
        shape="pill"
      />
      <FormNumberField
        name="recipe.cookedWeightGrams"
        label={t('recipe.cookedWeight')}
        suffix={getDisplayUnit('g', settings.unitSystem)}
      />
      {ingredients.length > 0 && <Caption>{t('recipe.cookedWeightHint', { amount })}</Caption>}
    </Card>
  );
}
