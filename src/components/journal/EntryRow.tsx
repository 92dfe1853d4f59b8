import type { ReactNode } from 'react';
import { useFormatter } from '../../context/PreferencesContext';
import type { JournalEntry } from '../../domain/types';
import type { MenuAction } from '../../hooks/useDialogs';
import { useEntryLabels } from '../../hooks/useEntryLabels';
import { useLongPressMenu } from '../../hooks/useLongPressMenu';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow } from '../ui/ListRow';

interface EntryRowProps {
  entry: JournalEntry;
  actions: readonly MenuAction[];
}

export function EntryRow({ entry, actions }: EntryRowProps): ReactNode {
  const { formatNumber } = useFormatter();
  const { getEntryName, getEntryAmountLabel } = useEntryLabels();
  const navigation = useAppNavigation();
  const name = getEntryName(entry);
  const menuProps = useLongPressMenu(name, actions);
  return (
    <ListRow
      title={name}
      subtitle={getEntryAmountLabel(entry)}
      measurement={{ value: formatNumber(entry.kcal), unit: 'kcal' }}
      onPress={() => navigation.navigate('EntryEdit', { entry })}
      {...menuProps}
    />
  );
}
