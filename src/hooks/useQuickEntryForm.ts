import { z } from 'zod';
import { useFormatter } from '../context/PreferencesContext';
import { createQuickSnapshot } from '../domain/entries';
import { MAX_TEXT_LENGTHS } from '../domain/limits';
import { isSameSlot } from '../domain/meals';
import { NUMBER_RULES, type NumberInput } from '../domain/numberRules';
import { mapMacros } from '../domain/nutrients';
import type { EntryDraft, JournalEntry, Macro, MealSlot } from '../domain/types';
import { useEntryMutations } from './useEntryMutations';
import { useFieldSchemas } from './useFieldSchemas';
import { useOpenJournal } from './useOpenJournal';
import { useValidatedForm, type ValidatedForm } from './useValidatedForm';

type QuickEntryInput = { label: string } & Record<'kcal' | Macro, NumberInput>;

export interface QuickEntryForm extends ValidatedForm<QuickEntryInput, EntryDraft> {
  /** Validates, stores the entry and returns to the Journal. */
  saveEntry(): Promise<void>;
}

/** Edits `entry`, or creates a quick entry if there is none. */
export function useQuickEntryForm(slot: MealSlot, entry?: JournalEntry): QuickEntryForm {
  const { createNumberInput } = useFormatter();
  const schemas = useFieldSchemas();
  const { addEntries, editEntry } = useEntryMutations();
  const openJournal = useOpenJournal();

  const validatedForm = useValidatedForm<QuickEntryInput, EntryDraft>(
    z
      .object({
        label: schemas.createOptionalTextSchema(MAX_TEXT_LENGTHS.name),
        kcal: schemas.createNumberSchema(NUMBER_RULES.quickEntryKcal),
        ...mapMacros(() => schemas.createOptionalNumberSchema(NUMBER_RULES.quickEntryGrams)),
      })
      // An imported entry keeps its sugar, fiber and salt, which have no fields here.
      .transform(({ label, ...nutrients }) => ({
        ...createQuickSnapshot(label, { ...entry, ...nutrients }),
        ...slot,
      })),
    {
      label: entry?.label ?? '',
      kcal: createNumberInput(entry?.kcal ?? null, NUMBER_RULES.quickEntryKcal),
      ...mapMacros((macro) =>
        createNumberInput(entry?.[macro] ?? null, NUMBER_RULES.quickEntryGrams),
      ),
    },
    entry !== undefined && !isSameSlot(entry, slot),
  );

  async function storeDraft(draft: EntryDraft): Promise<void> {
    const isStored = await (entry ? editEntry(entry, draft) : addEntries([draft]));
    if (!isStored) return;
    validatedForm.allowLeaving();
    openJournal(draft.date);
  }

  return { ...validatedForm, saveEntry: () => validatedForm.submitForm(storeDraft) };
}
