import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipeEditor } from '../../components/recipes/RecipeEditor';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { convertEntryToIngredient } from '../../domain/ingredients';
import { useRecalculatedIngredients } from '../../hooks/useIngredients';
import type { AppScreenProps } from '../../navigation/routes';

/** Like Entry Edit, it calculates from the current foods and stores what its preview shows. */
export function RecipeEditScreen({ route: { params } }: AppScreenProps<'RecipeEdit'>): ReactNode {
  const { t } = useTranslation();
  const mealEntries = params.mealEntries ?? [];
  const mealIngredients = mealEntries.flatMap((entry) => convertEntryToIngredient(entry) ?? []);
  const omittedCount = mealEntries.length - mealIngredients.length;
  const initialIngredients = useRecalculatedIngredients(
    params.mode === 'create' ? mealIngredients : (params.food.recipe?.ingredients ?? []),
  );

  return (
    <Screen title={t(params.mode === 'edit' ? 'recipe.editTitle' : 'recipe.createTitle')}>
      {initialIngredients && (
        <RecipeEditor
          source={params}
          initialIngredients={initialIngredients}
          addedIngredient={params.addedIngredient}
        >
          {omittedCount > 0 && (
            <Notice message={t('recipe.quickEntriesOmitted', { count: omittedCount })} />
          )}
        </RecipeEditor>
      )}
    </Screen>
  );
}
