import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPORT_KINDS, type ExportKind } from '../../services/backup/dataExport';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { OptionCards } from '../ui/OptionCards';
import { ScreenBody } from '../ui/ScreenBody';
import { SectionLabel } from '../ui/SectionLabel';
import { RECORD_ICONS } from './recordIcons';

interface ExportChoiceStepProps {
  kind: ExportKind;
  onSelect(kind: ExportKind): void;
  onExport(): Promise<void>;
}

export function ExportChoiceStep({ kind, onSelect, onExport }: ExportChoiceStepProps): ReactNode {
  const { t } = useTranslation();
  const choices = EXPORT_KINDS.map((value) => ({
    value,
    icon: RECORD_ICONS[value],
    label: t(`backup.export.kinds.${value}.title`),
    description: t(`backup.export.kinds.${value}.description`),
  }));
  return (
    <ScreenBody
      footer={<Button label={t('backup.export.confirm')} icon="share-outline" onPress={onExport} />}
    >
      <SectionLabel title={t('backup.export.question')} />
      <OptionCards
        label={t('backup.export.question')}
        choices={choices}
        selectedValue={kind}
        onSelect={onSelect}
      />
      <Notice message={t('backup.export.privacy')} />
    </ScreenBody>
  );
}
