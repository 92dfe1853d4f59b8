import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, WRAPPING_FILL_STYLE } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import type { TopFood } from '../../database/topFoodsQuery';
import { useEntryLabels } from '../../hooks/useEntryLabels';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { LinearProgress } from '../ui/LinearProgress';
import { ValueText } from '../ui/ValueText';

/** At the default text size. A narrower row puts the amounts below the name. */
const MIN_NAME_WIDTH = 112;

interface TopFoodsCardProps {
  /** Highest `totalKcal` first. */
  topFoods: readonly TopFood[];
}

export function TopFoodsCard({ topFoods }: TopFoodsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatKcal, formatNumber } = useFormatter();
  const { getEntryName } = useEntryLabels();
  const { fontScale } = useWindowDimensions();
  const nameStyle = [styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }];
  const maxKcal = topFoods[0]?.totalKcal;
  if (maxKcal === undefined) return null;

  return (
    <Card title={t('statistics.topFoods')}>
      {topFoods.map(({ latestEntry, totalKcal, entryCount }) => {
        const name = getEntryName(latestEntry);
        const countLabel = t('statistics.entryCount', { count: entryCount });
        const label = `${name}, ${formatKcal(totalKcal)}, ${countLabel}`;
        return (
          <View key={latestEntry.id} accessible role="group" aria-label={label}>
            <View style={styles.labels}>
              <AppText weight="medium" numberOfLines={3} style={nameStyle}>
                {name}
              </AppText>
              <View style={styles.amounts}>
                <Caption isTabular>{`${formatNumber(entryCount)}×`}</Caption>
                <ValueText value={formatNumber(totalKcal)} unit="kcal" isTabular />
              </View>
            </View>
            <View aria-hidden>
              <LinearProgress label={name} fraction={totalKcal / maxKcal} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  name: WRAPPING_FILL_STYLE,
  amounts: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
});
