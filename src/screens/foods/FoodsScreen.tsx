import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FoodList } from '../../components/foods/FoodList';
import { Button } from '../../components/ui/Button';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TabScreen } from '../../components/ui/TabScreen';
import { CARD_GAP, SCREEN_MARGIN } from '../../constants/layout';
import { useDialogs } from '../../hooks/useDialogs';
import { useAppNavigation } from '../../navigation/routes';
import { FOOD_GROUPS, type FoodListFilter } from '../../services/journal/foodList';

const INITIAL_FILTER: FoodListFilter = { group: 'all', query: '', category: null };

export function FoodsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openMenu } = useDialogs();
  const [filter, setFilter] = useState(INITIAL_FILTER);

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
      action={
        <Button
          label={t('foods.create')}
          size="compact"
          variant="surface"
          onPress={openCreateMenu}
        />
      }
    >
      <View style={styles.controls}>
        <SearchField
          label={t('foods.search')}
          value={filter.query}
          onChangeText={(query) => setFilter({ ...filter, query })}
        />
        <SegmentedControl
          label={t('foods.source')}
          choices={FOOD_GROUPS.map((value) => ({ value, label: t(`foods.groups.${value}`) }))}
          selectedValue={filter.group}
          onSelect={(group) => setFilter({ ...filter, group })}
        />
      </View>
      <FoodList filter={filter} onFilterChange={setFilter} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
});
