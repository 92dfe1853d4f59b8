import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MACRO_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import type { Macro } from '../../domain/types';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';
import { ValueText } from '../ui/ValueText';

interface MacroCardProps {
  macro: Macro;
  value: string;
  unit: string;
  fraction: number;
}

export function MacroCard({ macro, value, unit, fraction }: MacroCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View>
        <ValueText variant="heading" value={value} unit={unit} />
        <Caption>{t(`common.narrowNutrients.${macro}`)}</Caption>
      </View>
      <View style={styles.ring}>
        <ProgressRing diameter={48} strokeWidth={5} fraction={fraction} color={macro}>
          <Icon name={MACRO_ICONS[macro]} size={17} color={macro} />
        </ProgressRing>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 6,
    padding: SPACING.md,
    paddingRight: 0,
  },
  ring: { alignItems: 'center', paddingRight: SPACING.md },
});
