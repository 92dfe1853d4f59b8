import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMealSlot } from '../../hooks/useCurrentMealSlot';
import { useAppNavigation } from '../../navigation/routes';
import type { FoodListFilter } from '../../services/journal/foodList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface FoodListEmptyStateProps {
  filter: FoodListFilter;
  onShowAll(): void;
}

const EMPTY_STATE_ICONS = {
  noMatch: 'search-outline',
  noMatchInGroup: 'funnel-outline',
  own: 'restaurant-outline',
  recipes: 'book-outline',
  online: 'barcode-outline',
} as const;

function getEmptyReason({ group, query }: FoodListFilter): keyof typeof EMPTY_STATE_ICONS {
  if (group === 'all') return 'noMatch';
  return group === 'builtin' || query.trim() !== '' ? 'noMatchInGroup' : group;
}

export function FoodListEmptyState({ filter, onShowAll }: FoodListEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const getCurrentSlot = useCurrentMealSlot();
  const reason = getEmptyReason(filter);

  function createFood(): void {
    navigate('FoodEdit', { mode: 'create', name: filter.query.trim() });
  }

  const nextActions = {
    noMatch: createFood,
    noMatchInGroup: onShowAll,
    own: createFood,
    recipes: () => navigate('RecipeEdit', { mode: 'create' }),
    online: () => navigate('Scanner', { destination: { kind: 'meal', slot: getCurrentSlot() } }),
  };

  return (
    <EmptyState
      icon={EMPTY_STATE_ICONS[reason]}
      title={t(`foods.empty.${reason}.title`)}
      message={t(`foods.empty.${reason}.message`)}
    >
      <Button
        label={t(`foods.empty.${reason}.action`)}
        size="compact"
        onPress={nextActions[reason]}
      />
    </EmptyState>
  );
}
