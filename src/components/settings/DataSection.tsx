import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { useUpdateSettings } from '../../hooks/useStoredSettings';
import { RowGroup } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { SwitchRow } from '../ui/SwitchRow';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const { settings } = usePreferences();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SectionLabel title={t('backup.title')} />
      <RowGroup>
        <SwitchRow
          icon="globe-outline"
          title={t('backup.onlineLookup')}
          isOn={settings.onlineLookup}
          onChange={(onlineLookup) => updateSettings({ onlineLookup })}
        />
      </RowGroup>
    </>
  );
}
