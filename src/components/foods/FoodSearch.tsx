import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { useFoodSearch } from '../../hooks/useFoodSearch';
import type { FoodDestination } from '../../navigation/routes';
import { parseQuickEntry } from '../../services/phrases/quickEntryParser';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { CreateFoodRow } from './CreateFoodRow';
import { FoodSectionList } from './FoodSectionList';
import { OnlineSearchSection } from './OnlineSearchSection';
import { PhrasePreview } from './PhrasePreview';
import { QuickEntryOffer } from './QuickEntryOffer';

interface FoodSearchProps {
  destination: FoodDestination;
  /** With `onTextChange`, it lets the text outlive this component. */
  initialText?: string;
  onTextChange?(text: string): void;
}

/** The search field with local and online results. For a meal it also takes phrases and kcal. */
export function FoodSearch({ destination, initialText, onTextChange }: FoodSearchProps): ReactNode {
  const { t } = useTranslation();
  const slot = destination.kind === 'meal' ? destination.slot : null;
  const { text, setText, result } = useFoodSearch(slot?.meal ?? null, initialText);
  const [submittedQuery, setSubmittedQuery] = useState<string | null>(null);
  const quickEntry = slot && parseQuickEntry(text);
  const isSubmitted = submittedQuery === result?.query;

  function changeText(nextText: string): void {
    setText(nextText);
    setSubmittedQuery(null);
    onTextChange?.(nextText);
  }

  function submitQuery(): void {
    setSubmittedQuery(text.trim());
  }

  function renderEmptyState(foodText: string): ReactElement | null {
    if (quickEntry || (isSubmitted && foodText !== '')) return null;
    return (
      <EmptyState
        icon="search-outline"
        title={t(foodText === '' ? 'addEntry.start' : 'addEntry.noMatch')}
        message={t(foodText === '' ? 'addEntry.startMessage' : 'addEntry.noMatchMessage')}
      />
    );
  }

  const onlineSection = result && (
    <OnlineSearchSection
      query={result.foodText}
      isSubmitted={isSubmitted}
      destination={destination}
      onSubmit={submitQuery}
    />
  );

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <SearchField
          label={t('addEntry.searchPlaceholder')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitQuery}
          autoFocus
        />
        {quickEntry && <QuickEntryOffer draft={{ ...quickEntry, ...slot }} />}
      </View>
      {slot && result?.phraseItems && (
        <PhrasePreview matchedItems={result.phraseItems} slot={slot} onTextChange={changeText}>
          {onlineSection}
        </PhrasePreview>
      )}
      {result && !result.phraseItems && (
        <FoodSectionList
          result={result}
          destination={destination}
          renderEmptyState={renderEmptyState}
          revealsFooter={isSubmitted}
          footer={
            <>
              {!quickEntry && onlineSection}
              <CreateFoodRow
                name={quickEntry ? (quickEntry.label ?? '') : result.foodText}
                destination={destination}
              />
              {slot && result.query === '' && <Notice message={t('addEntry.phrase.tip')} />}
            </>
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
});
