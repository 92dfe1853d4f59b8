import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FavoriteButton } from '../../components/foods/FavoriteButton';
import { AmountSheet } from '../../components/journal/AmountSheet';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { createFoodSnapshot } from '../../domain/entries';
import { sumNutrients } from '../../domain/nutrients';
import { splitRecipePortion } from '../../domain/recipes';
import type { EntrySnapshot, MealSlot, Portion } from '../../domain/types';
import { useEntryMutations } from '../../hooks/useEntryMutations';
import { useFoodLabels } from '../../hooks/useFoodLabels';
import { useSuggestedPortion } from '../../hooks/useFoods';
import { useLoggableIngredients } from '../../hooks/useIngredients';
import type { AppScreenProps } from '../../navigation/routes';

export function AmountScreen({ route }: AppScreenProps<'Amount'>): ReactNode {
  const { food, slot: initialSlot } = route.params;
  const { t } = useTranslation();
  const { getFoodDescription } = useFoodLabels();
  const { logFoods, addEntries } = useEntryMutations();
  const [logsIngredients, setLogsIngredients] = useState(false);
  const suggestedPortion = useSuggestedPortion(food);
  const initialPortion = route.params.portion ?? suggestedPortion;
  const ingredients = useLoggableIngredients(food.recipe?.ingredients ?? []);
  if (!initialPortion || !ingredients) return null;

  const recipeToSplit = logsIngredients && food.recipe ? { ...food.recipe, ingredients } : null;

  function createSnapshots(portion: Portion): EntrySnapshot[] {
    return recipeToSplit
      ? splitRecipePortion(recipeToSplit, portion)
      : [createFoodSnapshot(food, portion)];
  }

  function savePortion(portion: Portion, slot: MealSlot): Promise<boolean> {
    return recipeToSplit
      ? addEntries(createSnapshots(portion).map((snapshot) => ({ ...snapshot, ...slot })))
      : logFoods([{ food, portion }], slot);
  }

  return (
    <AmountSheet
      title={food.name}
      subtitle={getFoodDescription(food)}
      baseUnit={food.baseUnit}
      servings={food.servings}
      initialPortion={initialPortion}
      initialSlot={initialSlot}
      renderActions={() => <FavoriteButton food={food} />}
      calculateNutrients={(portion) => sumNutrients(createSnapshots(portion))}
      onSave={savePortion}
    >
      {food.recipe && (
        <SwitchRow
          title={t('recipe.logIngredients')}
          isOn={logsIngredients}
          onChange={setLogsIngredients}
        />
      )}
    </AmountSheet>
  );
}
