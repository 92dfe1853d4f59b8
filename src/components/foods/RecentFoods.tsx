import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentFoods } from '../../hooks/useFoodSearch';
import type { FoodDestination } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FoodSectionList } from './FoodSectionList';

interface RecentFoodsProps {
  destination: FoodDestination;
  onOpenSearch(): void;
}

export function RecentFoods({ destination, onOpenSearch }: RecentFoodsProps): ReactNode {
  const { t } = useTranslation();
  const result = useRecentFoods();
  if (!result) return null;

  return (
    <FoodSectionList
      result={result}
      destination={destination}
      renderEmptyState={() => (
        <EmptyState
          icon="time-outline"
          title={t('addEntry.noRecent')}
          message={t('addEntry.noRecentMessage')}
        >
          <Button label={t('addEntry.searchPlaceholder')} size="compact" onPress={onOpenSearch} />
        </EmptyState>
      )}
    />
  );
}
