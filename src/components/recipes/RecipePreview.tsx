import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import { calculateEntryNutrients } from '../../domain/nutrients';
import {
  calculateRecipeNutrients,
  getRecipePortionGrams,
  isNutrientPartial,
} from '../../domain/recipes';
import { GRAM_NUTRIENTS, MACROS, SECONDARY_NUTRIENTS, type Recipe } from '../../domain/types';
import { NutrientAmounts } from '../journal/NutrientAmounts';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Divider } from '../ui/Divider';
import { SummaryTile } from '../ui/SummaryTile';

interface RecipePreviewProps {
  /** Null shows dashes. */
  recipe: Recipe | null;
}

export function RecipePreview({ recipe }: RecipePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatAmount } = useFormatter();
  const nutrientsPer100 = recipe && calculateRecipeNutrients(recipe);
  const portionGrams = recipe ? getRecipePortionGrams(recipe) : 0;
  const portionNutrients =
    nutrientsPer100 && calculateEntryNutrients(nutrientsPer100, portionGrams, 1);
  const partialNutrients = GRAM_NUTRIENTS.filter((nutrient) =>
    isNutrientPartial(recipe?.ingredients ?? [], nutrient),
  );

  return (
    <>
      <Columns minColumnWidth={130}>
        <SummaryTile
          label={t('recipe.perPortion')}
          value={formatNumber(portionNutrients?.kcal ?? null)}
          unit="kcal"
        />
        <SummaryTile
          label={t('recipe.perAmount', { amount: formatAmount(100, 'g') })}
          value={formatNumber(nutrientsPer100?.kcal100 ?? null)}
          unit="kcal"
        />
      </Columns>
      <Card
        title={t('recipe.onePortion')}
        accessory={recipe && <Caption>{formatAmount(portionGrams, 'g')}</Caption>}
      >
        <NutrientAmounts
          names={MACROS}
          nutrients={portionNutrients}
          partialNames={partialNutrients}
        />
        <Divider />
        <NutrientAmounts
          names={SECONDARY_NUTRIENTS}
          nutrients={portionNutrients}
          partialNames={partialNutrients}
        />
        {partialNutrients.length > 0 && <Caption>{t('recipe.partialHint')}</Caption>}
      </Card>
    </>
  );
}
