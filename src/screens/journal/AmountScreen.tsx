import type { ReactNode } from 'react';
import { FavoriteButton } from '../../components/foods/FavoriteButton';
import { AmountSheet } from '../../components/journal/AmountSheet';
import { createFoodSnapshot } from '../../domain/entries';
import { useEntryMutations } from '../../hooks/useEntryMutations';
import { useFoodLabels } from '../../hooks/useFoodLabels';
import { useSuggestedPortion } from '../../hooks/useFoods';
import type { AppScreenProps } from '../../navigation/routes';

export function AmountScreen({ route }: AppScreenProps<'Amount'>): ReactNode {
  const { food, slot: initialSlot } = route.params;
  const { getFoodDescription } = useFoodLabels();
  const { logFoods } = useEntryMutations();
  const initialPortion = useSuggestedPortion(food);
  if (!initialPortion) return null;

  return (
    <AmountSheet
      title={food.name}
      subtitle={getFoodDescription(food)}
      baseUnit={food.baseUnit}
      servings={food.servings}
      initialPortion={initialPortion}
      initialSlot={initialSlot}
      renderActions={() => <FavoriteButton food={food} />}
      calculateNutrients={(portion) => createFoodSnapshot(food, portion)}
      onSave={(portion, slot) => logFoods([{ food, portion }], slot)}
    />
  );
}
