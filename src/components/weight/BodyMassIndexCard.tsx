import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFormatter } from '../../context/PreferencesContext';
import {
  BODY_MASS_CATEGORIES,
  BODY_MASS_INDEX_LOWER_LIMITS,
  calculateBodyMassIndex,
  getBodyMassCategory,
  type BodyMassCategory,
} from '../../domain/bodyMassIndex';
import { AxisLabel } from '../charts/ChartAxes';
import { Card } from '../ui/Card';
import { LegendLabel } from '../ui/LegendLabel';
import { ValueText } from '../ui/ValueText';

const MARKER_SIZE = 16;
const TRACK_HEIGHT = 6;
const LIMIT_LABEL_WIDTH = 40;

const CATEGORY_COLORS: Record<BodyMassCategory, ColorName> = {
  underweight: 'weight',
  normal: 'success',
  overweight: 'carbs',
  obese: 'error',
};

/** Maps a body mass index to its position on the scale, in percent. */
const getPosition = scaleLinear([15, 40], [0, 100]).clamp(true);

const SEGMENTS = BODY_MASS_CATEGORIES.map((category, index) => {
  const nextCategory = BODY_MASS_CATEGORIES[index + 1];
  const lowerLimit = BODY_MASS_INDEX_LOWER_LIMITS[category];
  const end = nextCategory ? getPosition(BODY_MASS_INDEX_LOWER_LIMITS[nextCategory]) : 100;
  return { color: CATEGORY_COLORS[category], lowerLimit, start: getPosition(lowerLimit), end };
});

interface BodyMassIndexCardProps {
  weightKg: number;
  heightCm: number;
}

export function BodyMassIndexCard({ weightKg, heightCm }: BodyMassIndexCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatter();
  const bodyMassIndex = calculateBodyMassIndex(weightKg, heightCm);
  const category = getBodyMassCategory(bodyMassIndex);
  const name = t('weight.bodyMassIndex');
  const value = formatNumber(bodyMassIndex, 1, 1);
  const categoryLabel = t(`weight.bodyMassCategories.${category}`);
  const markerColors = { backgroundColor: colors.text, borderColor: colors.surface };

  return (
    <Card
      accessible
      role="img"
      aria-label={`${name} ${value}, ${categoryLabel}`}
      style={styles.card}
    >
      <View style={styles.header}>
        <ValueText variant="value" value={value} unit={name} />
        <LegendLabel label={categoryLabel} color={CATEGORY_COLORS[category]} />
      </View>
      <View style={styles.scale}>
        <View style={styles.track}>
          {SEGMENTS.map(({ color, start, end }) => (
            <View key={color} style={{ flex: end - start, backgroundColor: colors[color] }} />
          ))}
        </View>
        <View style={[styles.marker, markerColors, { left: `${getPosition(bodyMassIndex)}%` }]} />
        {SEGMENTS.slice(1).map(({ lowerLimit, start }) => (
          <AxisLabel key={lowerLimit} align="center" style={[styles.limit, { left: `${start}%` }]}>
            {formatNumber(lowerLimit, 1)}
          </AxisLabel>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  scale: { height: 2 * MARKER_SIZE },
  track: {
    flexDirection: 'row',
    gap: 2,
    height: TRACK_HEIGHT,
    marginTop: (MARKER_SIZE - TRACK_HEIGHT) / 2,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  limit: {
    position: 'absolute',
    top: MARKER_SIZE,
    width: LIMIT_LABEL_WIDTH,
    marginLeft: -LIMIT_LABEL_WIDTH / 2,
  },
});
