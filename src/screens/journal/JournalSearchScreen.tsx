import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { JournalSearchRow } from '../../components/journal/JournalSearchRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { RowGroupItem } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { SearchField } from '../../components/ui/SearchField';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { CARD_GAP, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import type { JournalEntry } from '../../domain/types';
import { useJournalSearch } from '../../hooks/useJournalSearch';
import type { AppScreenProps } from '../../navigation/routes';

export function JournalSearchScreen({ navigation }: AppScreenProps<'JournalSearch'>): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<JournalEntry>>(null);
  const [query, setQuery] = useState('');
  const { items: entries, loadNextPage } = useJournalSearch(query);
  const mode = query.trim() === '' ? 'latest' : 'matches';

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen title={t('journal.search.title')}>
      <SearchField
        label={t('lookup.journalSearch.placeholder')}
        value={query}
        onChangeText={changeQuery}
        autoFocus
        style={styles.field}
      />
      {entries?.length === 0 && (
        <ScreenBody>
          <EmptyState
            icon="search-outline"
            title={t(`lookup.journalSearch.${mode}.emptyTitle`)}
            message={t(`lookup.journalSearch.${mode}.emptyMessage`)}
          >
            <Button
              label={t(`lookup.journalSearch.${mode}.emptyAction`)}
              size="compact"
              onPress={mode === 'latest' ? navigation.goBack : () => changeQuery('')}
            />
          </EmptyState>
        </ScreenBody>
      )}
      {entries && entries.length > 0 && (
        <FlashList
          ref={listRef}
          data={entries}
          keyExtractor={(entry) => entry.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          onEndReached={loadNextPage}
          ListHeaderComponent={<SectionLabel title={t(`lookup.journalSearch.${mode}.title`)} />}
          ListHeaderComponentStyle={styles.listHeader}
          renderItem={({ item: entry, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
              <JournalSearchRow entry={entry} />
            </RowGroupItem>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  listHeader: { paddingBottom: CARD_GAP },
});
