import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeFoodButton } from '../components/foods/ChangeFoodButton';
import { FoodPickerSheet } from '../components/foods/FoodPickerSheet';
import { PortionSheet } from '../components/journal/PortionSheet';
import { getDefaultPortion } from '../domain/portions';
import type { FoodWithServings, Portion } from '../domain/types';
import { assignFood, type PhraseItem } from '../services/phrases/phraseMatcher';
import type { FoodOption } from '../services/search/foodSections';
import { useDialogs } from './useDialogs';
import { useFoodLabels } from './useFoodLabels';

interface PhraseEditor {
  /** The matched items with the user's changes, without the removed ones. */
  items: PhraseItem[];
  /** Asks for what the item lacks, or for another amount. */
  editItem(item: PhraseItem): Promise<void>;
  removeItem(item: PhraseItem): void;
}

export function usePhraseEditor(matchedItems: readonly PhraseItem[]): PhraseEditor {
  const { t } = useTranslation();
  const { openDialog } = useDialogs();
  const { getFoodDescription } = useFoodLabels();
  // Null stands for a removed item.
  const [changesByKey, setChangesByKey] = useState(new Map<string, PhraseItem | null>());

  function replaceItem(key: string, item: PhraseItem | null): void {
    setChangesByKey((changes) => new Map(changes).set(key, item));
  }

  async function promptFood(item: PhraseItem): Promise<void> {
    const option = await openDialog<FoodOption>((onResult) => (
      <FoodPickerSheet item={item} onResult={onResult} />
    ));
    if (option) replaceItem(item.key, assignFood(item, option));
  }

  async function promptPortion(item: PhraseItem, food: FoodWithServings): Promise<void> {
    let isFoodChangeRequested = false;
    const portion = await openDialog<Portion>((onResult) => (
      <PortionSheet
        title={food.name}
        subtitle={getFoodDescription(food)}
        actions={<ChangeFoodButton onRequest={() => (isFoodChangeRequested = true)} />}
        nutrientsPer100={food}
        baseUnit={food.baseUnit}
        servings={food.servings}
        initialPortion={item.portion ?? getDefaultPortion(food)}
        confirmLabel={t('addEntry.phrase.applyAmount')}
        onResult={onResult}
      />
    ));
    if (portion) replaceItem(item.key, { ...item, portion });
    else if (isFoodChangeRequested) await promptFood(item);
  }

  return {
    items: matchedItems.flatMap((item) =>
      changesByKey.has(item.key) ? (changesByKey.get(item.key) ?? []) : item,
    ),
    editItem: (item) => (item.food ? promptPortion(item, item.food) : promptFood(item)),
    removeItem: (item) => replaceItem(item.key, null),
  };
}
