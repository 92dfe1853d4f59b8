import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  valueText: string;
  icon: IconName;
  onPress(): unknown;
}

/** Shows a value that is changed in a sheet. */
export function SelectField({ label, valueText, icon, onPress }: SelectFieldProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      style={[styles.field, { borderColor: colors.border, backgroundColor: colors.surface }]}
    >
      <Icon name={icon} size={18} />
      <AppText weight="medium" style={styles.value}>
        {valueText}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  value: { flex: 1 },
});
