import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import type { LocalDate } from '../../domain/types';
import { useDialogs } from '../../hooks/useDialogs';
import { undoLastImport } from '../../services/backup/importRunner';
import { ConfirmedActionRow } from './ConfirmedActionRow';

interface UndoImportRowProps {
  importDate: LocalDate;
  isUndone: boolean;
}

export function UndoImportRow({ importDate, isUndone }: UndoImportRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { requestConfirmation } = useDialogs();
  const action = isUndone ? 'redo' : 'undo';
  return (
    <ConfirmedActionRow
      icon={`arrow-${action}-outline`}
      title={t(`backup.${action}.title`)}
      successMessage={t(`backup.${action}.done`)}
      confirmAction={() =>
        requestConfirmation({
          title: t(`backup.${action}.question`),
          message: t(`backup.${action}.message`, { date: formatDate(importDate, 'monthDayYear') }),
          confirmLabel: t(`backup.${action}.confirm`),
        })
      }
      writeData={undoLastImport}
    />
  );
}
