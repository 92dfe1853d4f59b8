import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PortionSheet } from '../../components/journal/PortionSheet';
import { createIngredient } from '../../domain/ingredients';
import type { Portion } from '../../domain/types';
import { useFoodLabels } from '../../hooks/useFoodLabels';
import { useSuggestedPortion } from '../../hooks/useFoods';
import { useEnsureFoodStored } from '../../hooks/useIngredients';
import type { AppScreenProps } from '../../navigation/routes';

export function IngredientAmountScreen(props: AppScreenProps<'IngredientAmount'>): ReactNode {
  const { food } = props.route.params;
  const { t } = useTranslation();
  const { getFoodDescription } = useFoodLabels();
  const ensureFoodStored = useEnsureFoodStored();
  const suggestedPortion = useSuggestedPortion(food);
  const initialPortion = props.route.params.portion ?? suggestedPortion;
  if (!initialPortion) return null;

  async function addToRecipe(portion: Portion): Promise<void> {
    if (!(await ensureFoodStored(food)).isSuccess) return;
    const params = { addedIngredient: createIngredient(food, portion) };
    props.navigation.dispatch(StackActions.popTo('RecipeEdit', params, { merge: true }));
  }

  return (
    <PortionSheet
      title={food.name}
      subtitle={getFoodDescription(food)}
      nutrientsPer100={food}
      baseUnit={food.baseUnit}
      servings={food.servings}
      initialPortion={initialPortion}
      confirmLabel={t('recipe.addToRecipe')}
      onResult={addToRecipe}
    />
  );
}
