import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import type { EntryDraft } from '../../domain/types';
import { useEntryMutations } from '../../hooks/useEntryMutations';
import { useOpenJournal } from '../../hooks/useOpenJournal';
import { Button } from '../ui/Button';

interface QuickEntryOfferProps {
  draft: EntryDraft;
}

/** Stores the kcal that were typed into the search field, and returns to the Journal. */
export function QuickEntryOffer({ draft }: QuickEntryOfferProps): ReactNode {
  const { t } = useTranslation();
  const { addEntries } = useEntryMutations();
  const openJournal = useOpenJournal();
  const kcal = useFormatter().formatKcal(draft.kcal);
  const { label } = draft;

  async function saveEntry(): Promise<void> {
    if (await addEntries([draft])) openJournal(draft.date);
  }

  return (
    <Button
      icon="flash"
      label={
        label === null
          ? t('addEntry.addKcal', { kcal })
          : t('addEntry.addLabelledKcal', { kcal, label })
      }
      onPress={saveEntry}
    />
  );
}
