import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JournalEntry } from '../../domain/types';
import { useQuickEntryForm } from '../../hooks/useQuickEntryForm';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { EntryEditActions } from './EntryEditActions';
import { QuickEntryFields } from './QuickEntryFields';

interface QuickEntryEditorProps {
  entry: JournalEntry;
}

export function QuickEntryEditor({ entry }: QuickEntryEditorProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const [slot, setSlot] = useState({ date: entry.date, meal: entry.meal });
  const { form, saveEntry, allowLeaving } = useQuickEntryForm(slot, entry);

  function closeSheet(): void {
    allowLeaving();
    goBack();
  }

  return (
    <Sheet
      title={t('entry.editTitle')}
      actions={<EntryEditActions entry={entry} onDeleted={closeSheet} />}
      footer={<Button label={t('common.save')} onPress={saveEntry} />}
    >
      <QuickEntryFields form={form} slot={slot} onSlotChange={setSlot} />
    </Sheet>
  );
}
