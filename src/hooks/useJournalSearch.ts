import { useTranslation } from 'react-i18next';
import { usePreferences } from '../context/PreferencesContext';
import type { JournalEntry } from '../domain/types';
import { searchJournal } from '../services/journal/journalSearch';
import { usePagedStoreQuery, type PagedList } from './useStoreQuery';

export function useJournalSearch(query: string): PagedList<JournalEntry> {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const search = { query, language, unlabelledName: t('entry.quickEntry') };
  return usePagedStoreQuery({
    queryKey: ['journalSearch', search],
    tables: ['entries'],
    readPage: (database, page) => searchJournal(database, search, page),
  });
}
