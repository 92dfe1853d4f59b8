import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import { calculateRemainingKcal, isOverTarget } from '../../domain/targets';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';

interface KcalFigureProps {
  label: string;
  kcal: number;
}

interface CalorieCardProps {
  eatenKcal: number;
  targetKcal: number;
}

function KcalFigure({ label, kcal }: KcalFigureProps): ReactNode {
  const { formatNumber, formatKcal } = useFormatter();
  return (
    <View accessible role="group" aria-label={`${label}: ${formatKcal(kcal)}`}>
      <AppText weight="semibold">{formatNumber(kcal)}</AppText>
      <Caption>{label}</Caption>
    </View>
  );
}

export function CalorieCard({ eatenKcal, targetKcal }: CalorieCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const remainingKcal = calculateRemainingKcal(targetKcal, eatenKcal);
  const hasTarget = remainingKcal !== null;
  const color = isOverTarget(targetKcal, eatenKcal) ? 'error' : 'text';
  const headline = formatNumber(remainingKcal ?? eatenKcal);
  const headlineUnit = t(hasTarget ? 'journal.kcalLeft' : 'journal.kcalEaten');

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <View accessible role="group" aria-label={`${headline} ${headlineUnit}`}>
          <AppText variant="display" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {headline}
          </AppText>
          <AppText color="secondaryText" weight="medium">
            {headlineUnit}
          </AppText>
        </View>
        <View style={styles.figureRow}>
          {hasTarget ? (
            <>
              <KcalFigure label={t('journal.eaten')} kcal={eatenKcal} />
              <KcalFigure label={t('journal.target')} kcal={targetKcal} />
            </>
          ) : (
            <Button
              label={t('journal.setTarget')}
              icon="flag-outline"
              variant="secondary"
              size="compact"
              onPress={() => navigation.navigate('Targets')}
            />
          )}
        </View>
      </View>
      <ProgressRing
        diameter={100}
        strokeWidth={10}
        fraction={hasTarget ? eatenKcal / targetKcal : 0}
        color={color}
      >
        <Icon name="flame" size={28} color={color} />
      </ProgressRing>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.largeCard,
  },
  figures: { flex: 1, gap: SPACING.sm },
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
