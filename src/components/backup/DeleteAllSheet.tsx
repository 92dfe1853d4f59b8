import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDataExport } from '../../hooks/useDataExport';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { LinearProgress } from '../ui/LinearProgress';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

interface DeleteAllSheetProps {
  onResult(isConfirmed: boolean): void;
}

export function DeleteAllSheet({ onResult }: DeleteAllSheetProps): ReactNode {
  const { t } = useTranslation();
  const { exportFraction, startExport } = useDataExport();
  const [hasExported, setHasExported] = useState(false);
  const isExporting = exportFraction !== null;
  return (
    <Sheet
      title={t('backup.deleteAll.question')}
      footer={
        <>
          <Button
            label={t('backup.deleteAll.exportFirst')}
            icon="share-outline"
            variant="secondary"
            disabled={isExporting}
            onPress={async () => setHasExported((await startExport('backup')) !== null)}
          />
          <Button
            label={t('backup.deleteAll.confirm')}
            variant="destructive"
            disabled={isExporting}
            onPress={() => onResult(true)}
          />
          <Button label={t('common.cancel')} variant="plain" onPress={() => onResult(false)} />
        </>
      }
    >
      <AppText color="secondaryText">{t('backup.deleteAll.message')}</AppText>
      {isExporting && (
        <LinearProgress label={t('backup.progress.exporting')} fraction={exportFraction} />
      )}
      {hasExported && <Notice message={t('backup.deleteAll.exported')} />}
    </Sheet>
  );
}
