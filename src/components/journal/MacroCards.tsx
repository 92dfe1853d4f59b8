import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import { calculateEnergyShares } from '../../domain/nutrients';
import { MACROS, type Nutrients, type Targets } from '../../domain/types';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { MacroCard } from './MacroCard';
import { SecondaryNutrients } from './SecondaryNutrients';

interface MacroCardsProps {
  total: Nutrients;
  targets: Targets;
}

/** A ring shows progress toward its macro's target, or without one its share of the energy. */
export function MacroCards({ total, targets }: MacroCardsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const energyShares = calculateEnergyShares(total);

  const cards = MACROS.map((macro) => {
    const value = formatNumber(total[macro]);
    const target = targets[`${macro}Target`];
    const amountLabel = target
      ? t('journal.macroOfTarget', { eaten: value, target: formatNumber(target) })
      : value;
    return {
      macro,
      value,
      unit: target ? `/\u00A0${formatNumber(target)}\u00A0g` : 'g',
      fraction: target ? (total[macro] ?? 0) / target : energyShares[macro],
      label: `${t(`common.nutrients.${macro}`)} ${amountLabel} g`,
    };
  });

  return (
    <>
      <Touchable
        aria-label={cards.map((card) => card.label).join(', ')}
        aria-expanded={isExpanded}
        accessibilityHint={t('journal.showMoreNutrients')}
        hasSelectionHaptic
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        {cards.map(({ label, ...cardProps }) => (
          <MacroCard key={cardProps.macro} {...cardProps} />
        ))}
      </Touchable>
      {isExpanded && (
        <Card>
          <SecondaryNutrients nutrients={total} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
