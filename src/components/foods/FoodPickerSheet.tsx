import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isFoodIncomplete } from '../../domain/foods';
import { useFoodLabels } from '../../hooks/useFoodLabels';
import { useFoodSearch } from '../../hooks/useFoodSearch';
import { useFoodSections } from '../../hooks/useFoodSections';
import type { PhraseItem } from '../../services/phrases/phraseMatcher';
import type { FoodOption } from '../../services/search/foodSections';
import type { SearchResult } from '../../services/search/searchResult';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { getFoodIcon } from './foodIcon';

const MAX_ROW_COUNT = 7;
const ROW_HEIGHT = 57;

interface FoodChoicesProps {
  result: SearchResult;
  onResult(option: FoodOption): void;
}

interface FoodPickerSheetProps extends Pick<FoodChoicesProps, 'onResult'> {
  item: PhraseItem;
}

function FoodChoices({ result, onResult }: FoodChoicesProps): ReactNode {
  const { t } = useTranslation();
  const { getEnergyDensityLabel } = useFoodLabels();
  const { loadedSections } = useFoodSections(result);
  const options = loadedSections?.sections
    .flatMap((section) => section.options)
    .filter(({ food }) => !isFoodIncomplete(food));

  if (options?.length === 0) {
    return (
      <View>
        <EmptyState
          icon="search-outline"
          title={t('addEntry.noMatch')}
          message={t('addEntry.phrase.noMatchMessage')}
        />
      </View>
    );
  }
  return options
    ?.slice(0, MAX_ROW_COUNT)
    .map((option) => (
      <ListRow
        key={option.food.id}
        icon={getFoodIcon(option.food)}
        title={option.food.name}
        subtitle={[option.food.brand, getEnergyDensityLabel(option.food)]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => onResult(option)}
      />
    ));
}

/** Selects the food of one phrase item. */
export function FoodPickerSheet({ item, onResult }: FoodPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { text, setText, result } = useFoodSearch(null, item.foodText);
  return (
    <Sheet
      title={t('addEntry.phrase.chooseFood')}
      subtitle={t('addEntry.quoted', { text: item.text })}
    >
      <SearchField label={t('addEntry.phrase.foodName')} value={text} onChangeText={setText} />
      <View style={styles.choices}>
        {result && <FoodChoices result={result} onResult={onResult} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the field in position while the number of rows changes.
  choices: { minHeight: MAX_ROW_COUNT * ROW_HEIGHT },
});
