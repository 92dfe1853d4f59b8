import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JournalEntry, MealSlot } from '../../domain/types';
import { useEntryLabels } from '../../hooks/useEntryLabels';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { MealSlotFields } from './MealSlotFields';

interface CopyEntrySheetProps {
  entry: JournalEntry;
  initialSlot: MealSlot;
  onResult(slot: MealSlot): void;
}

export function CopyEntrySheet({ entry, initialSlot, onResult }: CopyEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { getEntryName } = useEntryLabels();
  const [slot, setSlot] = useState(initialSlot);
  return (
    <Sheet
      title={t('journal.copyEntry')}
      subtitle={getEntryName(entry)}
      footer={<Button label={t('journal.copyConfirm')} onPress={() => onResult(slot)} />}
    >
      <MealSlotFields slot={slot} onChange={setSlot} />
    </Sheet>
  );
}
