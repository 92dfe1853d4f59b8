import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useDialogs } from '../../hooks/useDialogs';
import { deleteAllData } from '../../services/backup/dataDeletion';
import { ConfirmedActionRow } from './ConfirmedActionRow';
import { DeleteAllSheet } from './DeleteAllSheet';

export function DeleteAllRow(): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const { openDialog } = useDialogs();
  return (
    <ConfirmedActionRow
      icon="trash-outline"
      title={t('backup.deleteAll.title')}
      color="error"
      successMessage={t('backup.deleteAll.done')}
      confirmAction={() =>
        openDialog<boolean>((onResult) => <DeleteAllSheet onResult={onResult} />)
      }
      writeData={({ database }) => deleteAllData(database, files)}
    />
  );
}
