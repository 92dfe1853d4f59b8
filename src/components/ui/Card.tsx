import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SHADOWS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { AppText } from './AppText';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, style, children, ...viewProps }: CardProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md, boxShadow: SHADOWS.card },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
