import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { usePreferences } from '../../context/PreferencesContext';
import { useToday } from '../../context/TodayContext';
import { isSameYear } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import { useUpdateSettings } from '../../hooks/useStoredSettings';
import { useAppNavigation } from '../../navigation/routes';
import { DeleteAllRow } from '../backup/DeleteAllRow';
import { UndoImportRow } from '../backup/UndoImportRow';
import { Caption } from '../ui/Caption';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { SwitchRow } from '../ui/SwitchRow';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { settings, formatter } = usePreferences();
  const today = useToday();
  const updateSettings = useUpdateSettings();
  const status = useBackupStatus();

  function getLastExportLabel(date: LocalDate | null): string {
    if (date === null) return t('backup.export.never');
    const style = isSameYear(date, today) ? 'monthDay' : 'monthDayYear';
    return t('backup.export.last', { date: formatter.formatDate(date, style) });
  }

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
        <ListRow
          icon="share-outline"
          title={t('backup.export.title')}
          detail={status && getLastExportLabel(status.lastExportDate)}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="download-outline"
          title={t('backup.import.title')}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('Import')}
        />
        {status?.lastImportDate && (
          <UndoImportRow importDate={status.lastImportDate} isUndone={status.isImportUndone} />
        )}
        <DeleteAllRow />
      </RowGroup>
      <Caption style={styles.footnote}>{t('backup.onlineLookupFootnote')}</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
