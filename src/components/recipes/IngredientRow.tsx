import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import { canRecalculateEntry } from '../../domain/entries';
import { convertIngredientToEntry } from '../../domain/ingredients';
import type { Ingredient, Portion } from '../../domain/types';
import { useDialogs } from '../../hooks/useDialogs';
import { useEntryLabels } from '../../hooks/useEntryLabels';
import { useStoredFood } from '../../hooks/useFoods';
import { PortionSheet } from '../journal/PortionSheet';
import { ListRow } from '../ui/ListRow';
import { RemoveButton } from '../ui/RemoveButton';

interface IngredientRowProps {
  ingredient: Ingredient;
  onChange(ingredient: Ingredient): void;
  onRemove(): void;
}

export function IngredientRow({ ingredient, onChange, onRemove }: IngredientRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { getEntryName, getEntryAmountLabel } = useEntryLabels();
  const { openDialog } = useDialogs();
  const food = useStoredFood(ingredient.foodId) ?? null;
  const entry = convertIngredientToEntry(ingredient);
  const name = getEntryName(entry);

  async function changeAmount(): Promise<void> {
    const portion = await openDialog<Portion>((onResult) => (
      <PortionSheet
        title={name}
        nutrientsPer100={ingredient}
        baseUnit={ingredient.baseUnit}
        servings={canRecalculateEntry(ingredient, food) ? food.servings : []}
        initialPortion={ingredient}
        confirmLabel={t('common.done')}
        onResult={onResult}
      />
    ));
    if (portion) onChange({ ...ingredient, ...portion });
  }

  return (
    <ListRow
      title={name}
      subtitle={`${getEntryAmountLabel(entry)} · ${formatKcal(entry.kcal)}`}
      onPress={changeAmount}
      accessory={<RemoveButton label={t('recipe.removeIngredient', { name })} onPress={onRemove} />}
    />
  );
}
