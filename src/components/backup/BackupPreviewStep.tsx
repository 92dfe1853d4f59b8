import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import { toLocalDate } from '../../domain/dates';
import type { ImportMode } from '../../services/backup/backupImport';
import type { ExportFile } from '../../services/backup/exportFormat';
import type { BackupPreview } from '../../services/backup/importPreview';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { OptionCards } from '../ui/OptionCards';
import { RowGroup } from '../ui/RowGroup';
import { ScreenBody } from '../ui/ScreenBody';
import { SectionLabel } from '../ui/SectionLabel';
import { CountComparison } from './CountComparison';

const MODES = [
  { value: 'merge', icon: 'git-merge-outline' },
  { value: 'replace', icon: 'swap-horizontal-outline' },
] as const;

interface BackupPreviewStepProps {
  preview: BackupPreview;
  onConfirm(file: ExportFile, mode: ImportMode): Promise<void>;
}

export function BackupPreviewStep({ preview, onConfirm }: BackupPreviewStepProps): ReactNode {
  const { fileName, file, fileCounts, deviceCounts } = preview;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const hasDeviceData = Object.values(deviceCounts).some((count) => count > 0);
  // On a new phone, "replace all" also restores the settings.
  const [mode, setMode] = useState<ImportMode>(hasDeviceData ? 'merge' : 'replace');
  const exportDate = formatDate(toLocalDate(new Date(file.exportedAt)), 'monthDayYear');
  const choices = MODES.map(({ value, icon }) => ({
    value,
    icon,
    label: t(`backup.import.modes.${value}.title`),
    description: t(`backup.import.modes.${value}.description`),
  }));

  return (
    <ScreenBody
      footer={
        <Button
          label={t(`backup.import.modes.${mode}.title`)}
          variant={mode === 'replace' && hasDeviceData ? 'destructive' : 'primary'}
          onPress={() => onConfirm(file, mode)}
        />
      }
    >
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={fileName}
          subtitle={t('backup.import.exportedOn', { date: exportDate })}
        />
        <CountComparison fileCounts={fileCounts} deviceCounts={deviceCounts} />
      </RowGroup>
      <SectionLabel title={t('backup.import.modeTitle')} />
      <OptionCards
        label={t('backup.import.modeTitle')}
        choices={choices}
        selectedValue={mode}
        onSelect={setMode}
      />
    </ScreenBody>
  );
}
