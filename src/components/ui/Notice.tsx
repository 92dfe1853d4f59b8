import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { Caption } from './Caption';
import { Icon } from './Icon';

const TONES = {
  info: { icon: 'information-circle-outline', color: 'secondaryText' },
  warning: { icon: 'alert-circle-outline', color: 'warning' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
}

export function Notice({ message, tone = 'info' }: NoticeProps): ReactNode {
  const { colors } = useAppTheme();
  const { icon, color } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors.fill }]}>
      <Icon name={icon} color={color} />
      <Caption color={color} weight="medium" style={styles.message}>
        {message}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.button,
  },
  message: { flex: 1 },
});
