import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import { calculatePortionNutrients, calculateRecipeNutrients } from '../../domain/recipes';
import type { Recipe } from '../../domain/types';
import { Columns } from '../ui/Columns';
import { SummaryTile } from '../ui/SummaryTile';

interface RecipeEnergyTilesProps {
  /** Null shows dashes. */
  recipe: Recipe | null;
}

export function RecipeEnergyTiles({ recipe }: RecipeEnergyTilesProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatAmount } = useFormatter();
  return (
    <Columns minColumnWidth={130}>
      <SummaryTile
        label={t('recipe.perPortion')}
        value={formatNumber(recipe && calculatePortionNutrients(recipe).kcal)}
        unit="kcal"
      />
      <SummaryTile
        label={t('recipe.perAmount', { amount: formatAmount(100, 'g') })}
        value={formatNumber(recipe && calculateRecipeNutrients(recipe).kcal100)}
        unit="kcal"
      />
    </Columns>
  );
}
