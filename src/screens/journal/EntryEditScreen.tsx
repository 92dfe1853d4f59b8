import type { ReactNode } from 'react';
import { FoodEntryEditor } from '../../components/journal/FoodEntryEditor';
import { QuickEntryEditor } from '../../components/journal/QuickEntryEditor';
import { getEntryPortion } from '../../domain/portions';
import type { AppScreenProps } from '../../navigation/routes';

export function EntryEditScreen({ route }: AppScreenProps<'EntryEdit'>): ReactNode {
  const { entry } = route.params;
  const portion = getEntryPortion(entry);
  return portion && entry.baseUnit ? (
    <FoodEntryEditor entry={entry} loggedPortion={portion} baseUnit={entry.baseUnit} />
  ) : (
    <QuickEntryEditor entry={entry} />
  );
}
