import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { LANGUAGE_SETTINGS, UNIT_SYSTEMS } from '../../domain/types';
import { useDialogs } from '../../hooks/useDialogs';
import { useHeightFormat } from '../../hooks/useHeightFormat';
import { useUpdateSettings } from '../../hooks/useStoredSettings';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { pickChoice } = useDialogs();
  const { formatHeight } = useHeightFormat();
  const { settings } = usePreferences();
  const updateSettings = useUpdateSettings();
  const { heightCm } = settings;

  async function pickUnitSystem(): Promise<void> {
    const unitSystem = await pickChoice({
      title: t('settings.units.title'),
      selectedValue: settings.unitSystem,
      choices: UNIT_SYSTEMS.map((value) => ({
        value,
        label: t(`settings.units.${value}`),
        description: t(`settings.units.examples.${value}`),
      })),
    });
    if (unitSystem) await updateSettings({ unitSystem });
  }

  async function pickLanguage(): Promise<void> {
    const language = await pickChoice({
      title: t('settings.language.title'),
      selectedValue: settings.language,
      choices: LANGUAGE_SETTINGS.map((value) => ({
        value,
        label: t(`settings.language.${value}`),
      })),
    });
    if (language) await updateSettings({ language });
  }

  return (
    <>
      <SectionLabel title={t('settings.preferences')} />
      <RowGroup>
        <ListRow
          icon="scale-outline"
          title={t('settings.units.title')}
          detail={t(`settings.units.${settings.unitSystem}`)}
          trailingIcon="chevron-forward"
          onPress={pickUnitSystem}
        />
        <ListRow
          icon="body-outline"
          title={t('settings.height.title')}
          detail={heightCm === null ? t('settings.height.none') : formatHeight(heightCm)}
          trailingIcon="chevron-forward"
          onPress={() => navigate('HeightEdit', { initialHeightCm: heightCm })}
        />
        <ListRow
          icon="contrast-outline"
          title={t('settings.theme.title')}
          detail={t(`settings.theme.${settings.theme}`)}
          trailingIcon="chevron-forward"
          onPress={() => navigate('Theme')}
        />
        <ListRow
          icon="language-outline"
          title={t('settings.language.title')}
          detail={t(`settings.language.${settings.language}`)}
          trailingIcon="chevron-forward"
          onPress={pickLanguage}
        />
      </RowGroup>
    </>
  );
}
