import type { FoodWithServings, JournalEntry, MealSlot, Portion } from '../../domain/types';
import { AddEntryScreen } from '../../screens/journal/AddEntryScreen';
import { AmountScreen } from '../../screens/journal/AmountScreen';
import { EntryEditScreen } from '../../screens/journal/EntryEditScreen';
import { AppStack, SHEET_OPTIONS } from '../AppStack';

export type JournalRoutes = {
  AddEntry: { slot: MealSlot; initialTab?: 'search' | 'quick' };
  Amount: { food: FoodWithServings; portion?: Portion; slot: MealSlot };
  EntryEdit: { entry: JournalEntry };
};

export const journalGroup = (
  <AppStack.Group>
    <AppStack.Screen name="AddEntry" component={AddEntryScreen} />
    <AppStack.Screen name="Amount" component={AmountScreen} options={SHEET_OPTIONS} />
    <AppStack.Screen name="EntryEdit" component={EntryEditScreen} options={SHEET_OPTIONS} />
  </AppStack.Group>
);
