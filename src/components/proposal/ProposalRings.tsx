import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import { calculateEnergyShares, mapMacros } from '../../domain/nutrients';
import type { TargetProposal } from '../../domain/targetProposal';
import { hasUniformKcalTarget } from '../../domain/targets';
import { MACROS } from '../../domain/types';
import { MacroCard } from '../journal/MacroCard';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';

interface ProposalRingsProps {
  proposal: TargetProposal;
  expenditureKcal: number;
}

/** The large ring is the target's share of the expenditure; a small one, a macro's share of it. */
export function ProposalRings({ proposal, expenditureKcal }: ProposalRingsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { targets, meanKcal } = proposal;
  const grams = mapMacros((macro) => targets[`${macro}Target`]);
  const energyShares = calculateEnergyShares(grams);
  const unitKey = hasUniformKcalTarget(targets) ? 'perDay' : 'averagePerDay';
  return (
    <>
      <Card accessible style={styles.calorieCard}>
        <View style={styles.column}>
          <AppText variant="display">{formatNumber(meanKcal)}</AppText>
          <AppText color="secondaryText" weight="medium">
            {t(`proposal.result.${unitKey}`)}
          </AppText>
        </View>
        <ProgressRing diameter={84} strokeWidth={9} fraction={meanKcal / expenditureKcal}>
          <Icon name="flame" size={24} />
        </ProgressRing>
      </Card>
      <View accessible style={styles.macroRow}>
        {MACROS.map((macro) => (
          <MacroCard
            key={macro}
            macro={macro}
            value={formatNumber(grams[macro])}
            unit="g"
            fraction={energyShares[macro]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  calorieCard: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.largeCard,
  },
  column: { flex: 1 },
  macroRow: { flexDirection: 'row', gap: SPACING.sm },
});
