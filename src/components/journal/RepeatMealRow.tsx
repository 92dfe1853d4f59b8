import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import { useToday } from '../../context/TodayContext';
import { sumNutrients } from '../../domain/nutrients';
import type { EntryDraft, LocalDate } from '../../domain/types';
import { useEntryLabels } from '../../hooks/useEntryLabels';
import { useEntryMutations } from '../../hooks/useEntryMutations';
import { ListRow } from '../ui/ListRow';

interface RepeatMealRowProps {
  date: LocalDate;
  drafts: readonly EntryDraft[];
}

/** Logs the previous day's meal again with one tap. */
export function RepeatMealRow({ date, drafts }: RepeatMealRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { getEntryName } = useEntryLabels();
  const { addEntries } = useEntryMutations();
  const isToday = date === useToday();
  return (
    <ListRow
      icon="repeat"
      title={t(isToday ? 'journal.repeatYesterday' : 'journal.repeatPreviousDay')}
      subtitle={`${drafts.map(getEntryName).join(' + ')} · ${formatKcal(sumNutrients(drafts).kcal)}`}
      onPress={() => addEntries(drafts)}
    />
  );
}
