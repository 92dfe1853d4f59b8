import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MEAL_ICONS } from '../../constants/icons';
import { useFormatter } from '../../context/PreferencesContext';
import type { JournalEntry } from '../../domain/types';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useEntryLabels } from '../../hooks/useEntryLabels';
import { useOpenJournal } from '../../hooks/useOpenJournal';
import { ListRow } from '../ui/ListRow';

interface JournalSearchRowProps {
  entry: JournalEntry;
}

export function JournalSearchRow({ entry }: JournalSearchRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { getCalendarLabel } = useDateLabels();
  const { getEntryName } = useEntryLabels();
  const openJournal = useOpenJournal();
  return (
    <ListRow
      title={getEntryName(entry)}
      subtitle={`${getCalendarLabel(entry.date)} · ${t(`common.meals.${entry.meal}`)}`}
      icon={MEAL_ICONS[entry.meal]}
      measurement={{ value: formatNumber(entry.kcal), unit: 'kcal' }}
      onPress={() => openJournal(entry.date)}
    />
  );
}
