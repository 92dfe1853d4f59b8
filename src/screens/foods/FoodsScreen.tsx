import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FoodList } from '../../components/foods/FoodList';
import { OnlineSearchSection } from '../../components/foods/OnlineSearchSection';
import { Button } from '../../components/ui/Button';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TabScreen } from '../../components/ui/TabScreen';
import { CARD_GAP, SCREEN_MARGIN } from '../../constants/layout';
import { useCurrentMealSlot } from '../../hooks/useCurrentMealSlot';
import { useDialogs } from '../../hooks/useDialogs';
import { useAppNavigation } from '../../navigation/routes';
import { FOOD_GROUPS, type FoodListFilter } from '../../services/journal/foodList';

const INITIAL_FILTER: FoodListFilter = { group: 'all', query: '', category: null };

export function FoodsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openMenu } = useDialogs();
  const getCurrentSlot = useCurrentMealSlot();
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const offersOnlineSearch = filter.group === 'all' || filter.group === 'online';

  function changeFilter(nextFilter: FoodListFilter): void {
    setFilter(nextFilter);
    setIsSubmitted(false);
  }

  function openCreateMenu(): Promise<void> {
    return openMenu(t('foods.create'), [
      {
        label: t('foodEdit.createTitle'),
        icon: 'restaurant-outline',
        onSelect: () => navigation.navigate('FoodEdit', { mode: 'create' }),
      },
      {
        label: t('recipe.createTitle'),
        icon: 'book-outline',
        onSelect: () => navigation.navigate('RecipeEdit', { mode: 'create' }),
      },
    ]);
  }

  return (
    <TabScreen
      title={t('foods.title')}
      action={<Button label={t('foods.create')} size="compact" onPress={openCreateMenu} />}
    >
      <View style={styles.search}>
        <SearchField
          label={t('addEntry.searchPlaceholder')}
          value={filter.query}
          onChangeText={(query) => changeFilter({ ...filter, query })}
        />
      </View>
      {/* On a narrow screen or with large text, the groups scroll instead of wrapping. */}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.groupScroller}
        contentContainerStyle={styles.groups}
      >
        <SegmentedControl
          label={t('foods.source')}
          choices={FOOD_GROUPS.map((value) => ({ value, label: t(`foods.groups.${value}`) }))}
          selectedValue={filter.group}
          onSelect={(group) => changeFilter({ ...filter, group })}
        />
      </ScrollView>
      <FoodList
        filter={filter}
        onFilterChange={changeFilter}
        isEmptyStateHidden={isSubmitted}
        footer={
          offersOnlineSearch ? (
            <OnlineSearchSection
              query={filter.query}
              isSubmitted={isSubmitted}
              destination={{ kind: 'meal', slot: getCurrentSlot() }}
              onSubmit={() => setIsSubmitted(true)}
            />
          ) : null
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN },
  groupScroller: { flexGrow: 0, flexShrink: 0, marginVertical: CARD_GAP },
  groups: { flexGrow: 1, flexDirection: 'column', paddingHorizontal: SCREEN_MARGIN },
});
