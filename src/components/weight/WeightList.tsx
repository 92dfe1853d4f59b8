import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import { isSameMonth } from '../../domain/dates';
import { useTabBarClearance } from '../../hooks/useBottomInset';
import { useWeightList } from '../../hooks/useWeightQueries';
import type { WeightListItem } from '../../services/weight/weightReads';
import { RowGroupItem } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { WeightRow } from './WeightRow';

interface WeightListProps {
  /** Scrolls with the list. */
  header: ReactElement;
}

/** All weights, newest first, with one card per month. It reads them a page at a time. */
export function WeightList({ header }: WeightListProps): ReactNode {
  const { formatDate } = useFormatter();
  const { items = [], loadNextPage } = useWeightList();
  const paddingBottom = useTabBarClearance();

  function renderItem({ item, index }: ListRenderItemInfo<WeightListItem>): ReactElement {
    const { weight, previousWeight } = item;
    const newerWeight = items[index - 1]?.weight;
    const isFirst = !newerWeight || !isSameMonth(newerWeight.date, weight.date);
    const isLast = !previousWeight || !isSameMonth(previousWeight.date, weight.date);
    return (
      <>
        {isFirst && (
          <View style={styles.monthLabel}>
            <SectionLabel title={formatDate(weight.date, 'monthYear')} />
          </View>
        )}
        <RowGroupItem isFirst={isFirst} isLast={isLast}>
          <WeightRow {...item} />
        </RowGroupItem>
      </>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ weight }) => weight.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      onEndReached={loadNextPage}
      // The default keeps the first visible row in position, so a new weight would scroll the list.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  monthLabel: { paddingVertical: CARD_GAP },
});
