import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JournalEntry } from '../../domain/types';
import { useEntryMutations } from '../../hooks/useEntryMutations';
import { useJournalMenus } from '../../hooks/useJournalMenus';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../ui/IconButton';

interface EntryEditActionsProps {
  entry: JournalEntry;
  onDeleted(): void;
}

export function EntryEditActions({ entry, onDeleted }: EntryEditActionsProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { promptEntryCopy } = useJournalMenus();
  const { removeEntries } = useEntryMutations();

  async function copyEntry(): Promise<void> {
    if (await promptEntryCopy(entry)) goBack();
  }

  async function deleteEntry(): Promise<void> {
    if (await removeEntries([entry])) onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="error"
        label={t('common.delete')}
        onPress={deleteEntry}
      />
      <IconButton icon="copy-outline" label={t('journal.copyEntry')} onPress={copyEntry} />
    </>
  );
}
