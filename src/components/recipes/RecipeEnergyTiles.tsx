import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter, usePreferences } from '../../context/PreferencesContext';
import { calculateEntryNutrients } from '../../domain/nutrients';
import { calculatePortionNutrients, calculateRecipeNutrients } from '../../domain/recipes';
import type { Recipe } from '../../domain/types';
import { getReferenceAmount } from '../../domain/units';
import { Columns } from '../ui/Columns';
import { SummaryTile } from '../ui/SummaryTile';

interface RecipeEnergyTilesProps {
  /** Null shows dashes. */
  recipe: Recipe | null;
}

export function RecipeEnergyTiles({ recipe }: RecipeEnergyTilesProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatAmount } = useFormatter();
  const amount = getReferenceAmount('g', usePreferences().settings.unitSystem);
  const nutrients = recipe && calculateEntryNutrients(calculateRecipeNutrients(recipe), amount, 1);
  return (
    <Columns minColumnWidth={130}>
      <SummaryTile
        label={t('recipe.perPortion')}
        value={formatNumber(recipe && calculatePortionNutrients(recipe).kcal)}
        unit="kcal"
      />
      <SummaryTile
        label={t('recipe.perAmount', { amount: formatAmount(amount, 'g') })}
        value={formatNumber(nutrients && nutrients.kcal)}
        unit="kcal"
      />
    </Columns>
  );
}
