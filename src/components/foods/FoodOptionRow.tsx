import { memo, type ReactNode } from 'react';
import { isFoodIncomplete } from '../../domain/foods';
import { isSameSlot } from '../../domain/meals';
import { getSuggestedPortion } from '../../domain/portions';
import type { Portion } from '../../domain/types';
import { useEntryMutations } from '../../hooks/useEntryMutations';
import { useFoodRowActions } from '../../hooks/useFoodRowActions';
import { useOpenFood } from '../../hooks/useOpenFood';
import { useAmountWarning } from '../../hooks/usePortionLabel';
import type { FoodDestination } from '../../navigation/routes';
import type { TypedAmount } from '../../services/phrases/amountParser';
import { resolveTypedAmount } from '../../services/phrases/typedPortion';
import type { FoodOption } from '../../services/search/foodSections';
import { getFoodIcon } from './foodIcon';
import { FoodRow } from './FoodRow';

interface FoodOptionRowProps {
  option: FoodOption;
  /** Replaces the amount that was last used. */
  amount: TypedAmount | null;
  destination: FoodDestination;
}

/** A food in Add Entry. Its add button stores exactly the amount that the row shows. */
export const FoodOptionRow = memo(function FoodOptionRow({
  option,
  amount,
  destination,
}: FoodOptionRowProps): ReactNode {
  const { food, lastEntry } = option;
  const openFood = useOpenFood();
  const getAmountWarning = useAmountWarning();
  const { logFoods } = useEntryMutations();
  const actions = useFoodRowActions(food);
  const slot = destination.kind === 'meal' ? destination.slot : null;
  const typedPortion = (amount && resolveTypedAmount(amount, food)) ?? undefined;
  const warning = amount && !typedPortion ? getAmountWarning(amount) : undefined;

  function openAmountSheet(): void {
    openFood(food, destination, typedPortion);
  }

  function addFood(portion: Portion): unknown {
    const canLog = slot && !warning && !isFoodIncomplete(food);
    return canLog ? logFoods([{ food, portion }], slot) : openAmountSheet();
  }

  return (
    <FoodRow
      food={food}
      portion={typedPortion ?? getSuggestedPortion(food, lastEntry)}
      warning={warning}
      icon={getFoodIcon(food, lastEntry !== null)}
      actions={actions}
      isAdded={slot !== null && lastEntry !== null && isSameSlot(lastEntry, slot)}
      onPress={openAmountSheet}
      onAdd={addFood}
    />
  );
});
