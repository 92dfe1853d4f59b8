import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { useFoodLabels } from '../../hooks/useFoodLabels';
import { useFoodList } from '../../hooks/useFoods';
import { useOpenFood } from '../../hooks/useOpenFood';
import { useAppNavigation, type FoodDestination } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { RowGroupItem } from '../ui/RowGroup';
import { SearchField } from '../ui/SearchField';

interface FoodSearchProps {
  destination: FoodDestination;
}

export function FoodSearch({ destination }: FoodSearchProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getFoodDescription } = useFoodLabels();
  const openFood = useOpenFood();
  const [query, setQuery] = useState('');
  const { items: foods, loadNextPage } = useFoodList(query);

  return (
    <View style={styles.container}>
      <SearchField
        label={t('addEntry.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
        autoFocus
      />
      {foods && (
        <FlashList
          data={foods}
          keyExtractor={(food) => food.id}
          keyboardShouldPersistTaps="handled"
          onEndReached={loadNextPage}
          renderItem={({ item: food, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === foods.length - 1}>
              <ListRow
                title={food.name}
                subtitle={getFoodDescription(food)}
                icon="restaurant-outline"
                onPress={() => openFood(food, destination)}
              />
            </RowGroupItem>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="search-outline"
              title={t('addEntry.noMatch')}
              message={t('addEntry.noMatchMessage')}
            />
          }
        />
      )}
      <Button
        label={t('addEntry.createFood')}
        variant="secondary"
        onPress={() =>
          navigation.navigate('FoodEdit', { mode: 'create', name: query, destination })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.md, padding: SCREEN_MARGIN, paddingTop: 0 },
});
