import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeThumbnail } from '../../components/settings/ThemeThumbnail';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Sheet } from '../../components/ui/Sheet';
import { Touchable } from '../../components/ui/Touchable';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { usePreferences } from '../../context/PreferencesContext';
import { THEME_SETTINGS } from '../../domain/types';
import { useUpdateSettings } from '../../hooks/useStoredSettings';

/** Stays open after a choice, so that the themes can be compared. */
export function ThemeScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { settings } = usePreferences();
  const updateSettings = useUpdateSettings();
  return (
    <Sheet title={t('settings.theme.title')} subtitle={t('settings.theme.hint')}>
      <View role="radiogroup" aria-label={t('settings.theme.title')} style={styles.options}>
        {THEME_SETTINGS.map((theme) => {
          const isSelected = theme === settings.theme;
          const label = t(`settings.theme.${theme}`);
          return (
            <Touchable
              key={theme}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              hasSelectionHaptic
              onPress={() => updateSettings({ theme })}
              style={styles.option}
            >
              <View
                style={[styles.frame, { borderColor: isSelected ? colors.text : colors.border }]}
              >
                <ThemeThumbnail theme={theme} />
              </View>
              <AppText weight="medium" align="center">
                {label}
              </AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'text' : 'decoration'}
                size={22}
              />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.sm },
  option: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  frame: {
    alignSelf: 'stretch',
    marginBottom: SPACING.xs,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.button,
  },
});
