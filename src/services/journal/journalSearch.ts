import { listMatchingEntries } from '../../database/entrySearch';
import type { Database, Page } from '../../database/tables';
import { buildSearchColumn, splitSearchTerms } from '../../domain/searchText';
import type { JournalEntry, Language } from '../../domain/types';
import { listMatchingCatalogFoodIds } from '../catalog/catalogFilter';

interface JournalSearch {
  query: string;
  language: Language;
  /** The name that an entry without a label has in `language`. */
  unlabelledName: string;
}

/** Matches the stored label and the name that is shown. A blank `query` matches every entry. */
export function searchJournal(
  database: Database,
  { query, language, unlabelledName }: JournalSearch,
  page: Page,
): Promise<JournalEntry[]> {
  const terms = splitSearchTerms(query);
  const unlabelledText = buildSearchColumn(unlabelledName);
  const filter = {
    query,
    foodIds: listMatchingCatalogFoodIds(query, language),
    includesUnlabelled: terms.every((term) => unlabelledText.includes(term)),
  };
  return listMatchingEntries(database, filter, page);
}
