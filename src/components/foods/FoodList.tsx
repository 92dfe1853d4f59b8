import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN } from '../../constants/layout';
import type { FoodWithServings } from '../../domain/types';
import { useTabBarClearance } from '../../hooks/useBottomInset';
import { useFoodList } from '../../hooks/useFoodList';
import type { FoodListFilter } from '../../services/journal/foodList';
import { RowGroupItem } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { FoodCategoryField } from './FoodCategoryField';
import { FoodListEmptyState } from './FoodListEmptyState';
import { FoodListRow } from './FoodListRow';

interface FoodListProps {
  filter: FoodListFilter;
  /** Shown after the last food, or after the empty state. */
  footer: ReactElement | null;
  /** Set while the footer shows results of its own. */
  isEmptyStateHidden: boolean;
  onFilterChange(filter: FoodListFilter): void;
}

function getSection(food: FoodWithServings): 'stored' | 'catalog' {
  return food.source === 'builtin' ? 'catalog' : 'stored';
}

function isSameSection(food: FoodWithServings, neighbor: FoodWithServings | undefined): boolean {
  return neighbor !== undefined && getSection(neighbor) === getSection(food);
}

export function FoodList(props: FoodListProps): ReactNode {
  const { filter, footer, isEmptyStateHidden, onFilterChange } = props;
  const { t } = useTranslation();
  const { items: foods, loadNextPage } = useFoodList(filter);
  const paddingBottom = useTabBarClearance();
  const listRef = useRef<FlashListRef<FoodWithServings>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderFood({ item: food, index }: ListRenderItemInfo<FoodWithServings>): ReactElement {
    const isFirst = !isSameSection(food, foods?.[index - 1]);
    return (
      <>
        {isFirst && filter.group === 'all' && (
          <View style={[styles.header, index > 0 && styles.laterHeader]}>
            <SectionLabel title={t(`addEntry.sections.${getSection(food)}`)} />
          </View>
        )}
        <RowGroupItem isFirst={isFirst} isLast={!isSameSection(food, foods?.[index + 1])}>
          <FoodListRow food={food} />
        </RowGroupItem>
      </>
    );
  }

  if (!foods) return null;
  return (
    <FlashList
      ref={listRef}
      data={foods}
      keyExtractor={(food) => food.id}
      renderItem={renderFood}
      onEndReached={loadNextPage}
      // Otherwise a food that is created or restored at the top is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      ListHeaderComponent={
        filter.group === 'builtin' ? (
          <FoodCategoryField
            category={filter.category}
            onChange={(category) => onFilterChange({ ...filter, category })}
          />
        ) : null
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={
        isEmptyStateHidden ? null : (
          <FoodListEmptyState
            filter={filter}
            onShowAll={() => onFilterChange({ ...filter, group: 'all' })}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: CARD_GAP },
  footer: { paddingTop: CARD_GAP },
  laterHeader: { paddingTop: CARD_GAP },
});
