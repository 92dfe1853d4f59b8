import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, WRAPPING_FILL_STYLE } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import { calculateMacroPercentages } from '../../domain/intakeStatistics';
import { MACROS, type Nutrients } from '../../domain/types';
import { MacroDonut } from '../charts/MacroDonut';
import { SecondaryNutrients } from '../journal/SecondaryNutrients';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { LegendLabel } from '../ui/LegendLabel';

/** At the default text size. A narrower card puts the legend below the ring. */
const MIN_LEGEND_WIDTH = 210;

interface MacroSplitCardProps {
  dailyAverage: Nutrients;
}

export function MacroSplitCard({ dailyAverage }: MacroSplitCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNutrient } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const percentages = calculateMacroPercentages(dailyAverage);

  return (
    <Card
      title={t('statistics.macros.title')}
      accessory={<Caption>{t('statistics.macros.dailyAverage')}</Caption>}
    >
      <View style={styles.split}>
        <MacroDonut percentages={percentages} />
        <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          {MACROS.map((macro) => {
            const name = t(`common.nutrients.${macro}`);
            const amount = formatNutrient(dailyAverage[macro], macro);
            const share = percentages && t('statistics.percent', { value: percentages[macro] });
            const label = [name, amount, share].filter(Boolean).join(', ');
            return (
              <View key={macro} accessible role="group" aria-label={label} style={styles.row}>
                <View style={styles.name}>
                  <LegendLabel label={name} color={macro} />
                </View>
                <Caption isTabular>{amount}</Caption>
                {share !== null && (
                  <AppText weight="semibold" align="right" isTabular style={styles.share}>
                    {share}
                  </AppText>
                )}
              </View>
            );
          })}
        </View>
      </View>
      <Divider />
      <SecondaryNutrients nutrients={dailyAverage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  split: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  legend: { ...WRAPPING_FILL_STYLE, gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
  name: { flexGrow: 1 },
  share: { minWidth: 44, paddingLeft: SPACING.xs },
});
