import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, WRAPPING_FILL_STYLE } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFormatter } from '../../context/PreferencesContext';
import { MACROS, type Nutrients } from '../../domain/types';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { LegendLabel } from '../ui/LegendLabel';

interface NutrientPreviewProps {
  /** Null shows dashes. */
  nutrients: Nutrients | null;
}

export function NutrientPreview({ nutrients }: NutrientPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber, formatNutrient } = useFormatter();
  const kcalText = formatNumber(nutrients?.kcal ?? null);
  const macros = MACROS.map((macro) => ({
    macro,
    label: t(`common.nutrients.${macro}`),
    text: formatNutrient(nutrients?.[macro] ?? null, macro),
  }));
  const summary = [`${kcalText} kcal`, ...macros.map(({ label, text }) => `${label} ${text}`)];

  return (
    <View
      accessible
      role="group"
      aria-label={summary.join(', ')}
      style={[styles.preview, { backgroundColor: colors.background }]}
    >
      <View>
        <AppText variant="display">{kcalText}</AppText>
        <Caption>kcal</Caption>
      </View>
      <View style={styles.macros}>
        {macros.map(({ macro, label, text }) => (
          <View key={macro}>
            <AppText variant="heading">{text}</AppText>
            <LegendLabel label={label} color={macro} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  macros: {
    ...WRAPPING_FILL_STYLE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
