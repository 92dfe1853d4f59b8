import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { useReducedMotion } from '../../context/ReducedMotionContext';
import { useFoodSections } from '../../hooks/useFoodSections';
import type { FoodDestination } from '../../navigation/routes';
import type { FoodOption, FoodSection, SectionId } from '../../services/search/foodSections';
import type { SearchResult } from '../../services/search/searchResult';
import { Button } from '../ui/Button';
import { RowGroupItem } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { FoodOptionRow } from './FoodOptionRow';

// Lets the last row scroll above the toast that confirms an addition.
const TOAST_CLEARANCE = 140;

type ListItem =
  | { type: 'title' | 'more'; key: string; sectionId: SectionId }
  | { type: 'food'; key: string; option: FoodOption; isFirst: boolean; isLast: boolean };

interface FoodSectionListProps {
  result: SearchResult;
  destination: FoodDestination;
  /** Receives the text for which no food was found. */
  renderEmptyState(foodText: string): ReactElement | null;
  footer?: ReactNode;
  /** The list scrolls to its footer when this becomes true. */
  revealsFooter?: boolean;
}

function flattenSection({ sectionId, options, hasMore }: FoodSection): ListItem[] {
  const items: ListItem[] = options.map((option, index) => ({
    type: 'food',
    key: `food:${option.food.id}`,
    option,
    isFirst: index === 0,
    isLast: !hasMore && index === options.length - 1,
  }));
  if (hasMore) items.push({ type: 'more', key: `more:${sectionId}`, sectionId });
  return [{ type: 'title', key: `title:${sectionId}`, sectionId }, ...items];
}

export function FoodSectionList(props: FoodSectionListProps): ReactNode {
  const { result, destination, renderEmptyState, footer, revealsFooter } = props;
  const { t } = useTranslation();
  const { loadedSections, expandSection } = useFoodSections(result);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [loadedSections?.query]);

  useEffect(() => {
    const list = listRef.current;
    const itemCount = list?.props.data?.length ?? 0;
    if (!list || !revealsFooter || itemCount === 0) return;
    const offset = list.getLayout(itemCount - 1)?.y ?? 0;
    list.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [revealsFooter, isMotionReduced]);

  if (!loadedSections) return null;
  const { foodText, amount, sections } = loadedSections;

  function getSectionTitle(sectionId: SectionId): string {
    if (sectionId !== 'usual') return t(`addEntry.sections.${sectionId}`);
    return destination.kind === 'meal' ? t(`addEntry.usual.${destination.slot.meal}`) : '';
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'food') {
      return (
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <FoodOptionRow option={item.option} amount={amount} destination={destination} />
        </RowGroupItem>
      );
    }
    const title = getSectionTitle(item.sectionId);
    return item.type === 'title' ? (
      <View style={styles.title}>
        <SectionLabel title={title} />
      </View>
    ) : (
      <RowGroupItem isFirst={false} isLast>
        <Button
          label={t('addEntry.showMore')}
          aria-label={`${t('addEntry.showMore')}: ${title}`}
          variant="plain"
          size="compact"
          onPress={() => expandSection(item.sectionId)}
        />
      </RowGroupItem>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={sections.flatMap(flattenSection)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListEmptyComponent={renderEmptyState(foodText)}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  title: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  footer: { gap: CARD_GAP, paddingTop: CARD_GAP, paddingBottom: TOAST_CLEARANCE },
});
