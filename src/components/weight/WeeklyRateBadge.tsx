import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFormatter } from '../../context/PreferencesContext';
import { isSteadyRate } from '../../domain/weightTrend';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';

interface WeeklyRateBadgeProps {
  weeklyRateKg: number;
}

export function WeeklyRateBadge({ weeklyRateKg }: WeeklyRateBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatWeightChange, weightUnit } = useFormatter();
  const isSteady = isSteadyRate(weeklyRateKg);
  const directionIcon = weeklyRateKg < 0 ? 'trending-down' : 'trending-up';
  const change = `${formatWeightChange(0, weeklyRateKg)} ${weightUnit}`;
  return (
    <View style={[styles.badge, { backgroundColor: colors.fill }]}>
      <Icon name={isSteady ? 'arrow-forward' : directionIcon} size={16} color="weight" />
      <Caption color="text" weight="semibold">
        {isSteady ? t('weight.steady') : t('weight.weeklyRate', { change })}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
