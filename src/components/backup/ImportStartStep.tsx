import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { ScreenBody } from '../ui/ScreenBody';
import { SectionLabel } from '../ui/SectionLabel';
import { RECORD_ICONS } from './recordIcons';

const SOURCES = ['backup', 'entries', 'weights'] as const;

interface ImportStartStepProps {
  onChooseFile(): Promise<void>;
}

export function ImportStartStep({ onChooseFile }: ImportStartStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody
      footer={
        <Button
          label={t('backup.import.chooseFile')}
          icon="folder-open-outline"
          onPress={onChooseFile}
        />
      }
    >
      <SectionLabel title={t('backup.import.sourcesTitle')} />
      <RowGroup>
        {SOURCES.map((source) => (
          <ListRow
            key={source}
            icon={RECORD_ICONS[source]}
            title={t(`backup.import.sources.${source}.title`)}
            subtitle={t(`backup.import.sources.${source}.description`)}
          />
        ))}
      </RowGroup>
      <Notice message={t('backup.import.hint')} />
    </ScreenBody>
  );
}
