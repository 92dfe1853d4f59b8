import { useJournalDate } from '../context/JournalDateContext';
import type { LocalDate } from '../domain/types';
import { useAppNavigation } from '../navigation/routes';

/** Returns a function that closes every pushed screen and shows `date` in the Journal. */
export function useOpenJournal(): (date: LocalDate) => void {
  const navigation = useAppNavigation();
  const { showDate } = useJournalDate();
  return (date) => {
    showDate(date);
    navigation.popTo('Tabs', { screen: 'Journal' });
  };
}
