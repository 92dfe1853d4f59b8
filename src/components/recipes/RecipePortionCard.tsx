import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import {
  calculatePortionNutrients,
  getRecipePortionGrams,
  isNutrientPartial,
} from '../../domain/recipes';
import { GRAM_NUTRIENTS, MACROS, SECONDARY_NUTRIENTS, type Recipe } from '../../domain/types';
import { NutrientAmounts } from '../journal/NutrientAmounts';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';

interface RecipePortionCardProps {
  recipe: Recipe;
}

export function RecipePortionCard({ recipe }: RecipePortionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const nutrients = calculatePortionNutrients(recipe);
  const partialNames = GRAM_NUTRIENTS.filter((name) => isNutrientPartial(recipe.ingredients, name));

  return (
    <Card
      title={t('recipe.onePortion')}
      accessory={<Caption>{formatAmount(getRecipePortionGrams(recipe), 'g')}</Caption>}
    >
      <NutrientAmounts names={MACROS} nutrients={nutrients} partialNames={partialNames} />
      <Divider />
      <NutrientAmounts
        names={SECONDARY_NUTRIENTS}
        nutrients={nutrients}
        partialNames={partialNames}
      />
      {partialNames.length > 0 && <Caption>{t('recipe.partialHint')}</Caption>}
    </Card>
  );
}
